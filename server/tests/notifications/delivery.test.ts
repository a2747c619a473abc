import { describe, expect, it, vi } from 'vitest';

import { logins } from '../../src/models/auth.js';
import { deviceTokens } from '../../src/models/notifications.js';
import { guardians } from '../../src/models/participants.js';
import { leaseDeliveries } from '../../src/services/notifications/deliveryQueue.js';
import { createInboxPushService } from '../../src/services/notifications/inboxPushService.js';
import { startDeliveryWorker } from '../../src/workers/deliveryWorker.js';
import { createGroup, createMembership, createSession, createUser } from '../support/factories.js';
import { deliverNotifications, readInbox } from '../support/notificationFactories.js';
import { listRows } from '../support/tables.js';
import { requestAs, testServer } from '../support/testServer.js';

async function cancelSessionForMembers(memberCount = 1) {
  const group = await createGroup();
  const members = await Promise.all(
    Array.from({ length: memberCount }, () => createMembership({ group })),
  );
  const session = await createSession(group);
  await requestAs(group.club.owner)
    .patch(`/sessions/${session.id}`)
    .send({ status: 'cancelled' })
    .expect(200);
  return members;
}

describe('delivery', () => {
  it.each(['pushService', 'mailer'] as const)(
    'delivers once on each channel after %s recovers',
    async (dependencyName) => {
      const { clock, mailer, [dependencyName]: dependency } = testServer.context;
      dependency.failure = new Error('Unavailable');
      await cancelSessionForMembers();
      await deliverNotifications();
      expect(dependency.sentMessages).toEqual([]);

      dependency.failure = null;
      clock.advanceSeconds(5);

      expect(await deliverNotifications()).toHaveLength(1);
      expect(mailer.sentMessages).toHaveLength(1);
    },
  );

  it('doubles the delay after each failure', async () => {
    const { clock, pushService } = testServer.context;
    const sendSpy = vi.spyOn(pushService, 'send').mockRejectedValue(new Error('Unavailable'));
    await cancelSessionForMembers();
    const attemptCounts = [];

    for (const elapsedSeconds of [0, 4, 1, 9, 1, 19, 1]) {
      clock.advanceSeconds(elapsedSeconds);
      await deliverNotifications();
      attemptCounts.push(sendSpy.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 1, 2, 2, 3, 3, 4]);
  });

  it('sends each message once with two workers', async () => {
    const { context } = testServer;
    await cancelSessionForMembers(25);

    const stopFunctions = [startDeliveryWorker(context), startDeliveryWorker(context)];
    await vi.waitUntil(() => context.mailer.sentMessages.length >= 25, { timeout: 20_000 });
    await Promise.all(stopFunctions.map((stopWorker) => stopWorker()));

    expect(context.pushService.sentMessages).toHaveLength(25);
    expect(context.mailer.sentMessages).toHaveLength(25);
  });

  it('delivers a message whose lease has expired', async () => {
    await cancelSessionForMembers();
    await leaseDeliveries(testServer.context, 'push');
    expect(await deliverNotifications()).toEqual([]);

    testServer.context.clock.advanceSeconds(600);

    expect(await deliverNotifications()).toHaveLength(1);
  });

  it('drops a queued message for a removed guardian', async () => {
    await cancelSessionForMembers();

    await testServer.context.database.delete(guardians);

    expect(await deliverNotifications()).toEqual([]);
    expect(testServer.context.mailer.sentMessages).toEqual([]);
  });
});

describe('production PushService', () => {
  function createPushService() {
    return createInboxPushService(testServer.context.database, testServer.context.clock);
  }

  it('writes one inbox entry for a repeated message id', async () => {
    const [{ guardian }] = await cancelSessionForMembers();
    const [message] = await deliverNotifications();

    await createPushService().send(guardian.id, message);
    await createPushService().send(guardian.id, message);

    expect(await readInbox(guardian)).toHaveLength(1);
  });

  function registerToken({ loginId }) {
    return createPushService().register({ value: 'a1', platform: 'ios', loginId });
  }

  it('moves a device token to the latest sign-in', async () => {
    await registerToken(await createUser());
    const user = await createUser();

    await registerToken(user);

    expect(await listRows(deviceTokens)).toMatchObject([{ loginId: user.loginId }]);
  });

  it('deletes a device token with its sign-in', async () => {
    await registerToken(await createUser());

    await testServer.context.database.delete(logins);

    expect(await listRows(deviceTokens)).toEqual([]);
  });
});

it("registers a device token under the caller's sign-in", async () => {
  const user = await createUser();

  await requestAs(user)
    .put('/me/device-token')
    .send({ value: 'a1', platform: 'android' })
    .expect(204);

  expect(testServer.context.pushService.registeredTokens).toEqual([
    { value: 'a1', platform: 'android', loginId: user.loginId },
  ]);
});
