import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createMembership, createPass, createSession } from '../support/factories.js';
import { markSession, postCharge, postPayment } from '../support/financeFactories.js';
import { deliverNotifications } from '../support/notificationFactories.js';

it.each([
  ['charge', postCharge],
  ['payment', postPayment],
])('notifies the guardian once of a retried %s', async (_recordName, postRecord) => {
  const membership = await createMembership();
  const id = randomUUID();
  await postRecord(membership, { id });

  await postRecord(membership, { id });

  expect(await deliverNotifications()).toMatchObject([{ userId: membership.guardian.id }]);
});

it.each([
  [3, []],
  [2, [{ body: 'Visits left: 1.\n4-visit pass' }]],
])(
  'sends, for a visit on a pass with %d left, the messages %j',
  async (visitsLeft, expectedMessages) => {
    const membership = await createMembership();
    await createPass(membership, { visitsLeft });

    await markSession(membership, await createSession(membership.group));

    expect(await deliverNotifications()).toMatchObject(expectedMessages);
  },
);
