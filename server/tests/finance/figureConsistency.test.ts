import { expect, it } from 'vitest';

import { createCharge, createMembership, createSession } from '../support/factories.js';
import { postPayment, updateMembershipAt } from '../support/financeFactories.js';
import { NOW, requestAs, testServer, TODAY } from '../support/testServer.js';

async function getBody(user, path) {
  return (await requestAs(user).get(path).expect(200)).body;
}

/** Lists the debt that each screen's endpoint reports for a club with one member. */
async function listReportedDebts({ id, club, guardian }, session) {
  const { owner } = club;
  const summaries = [
    (await getBody(guardian, '/me/finance')).totals[0],
    await getBody(guardian, `/memberships/${id}/finance`),
    await getBody(owner, `/memberships/${id}/finance`),
    (await getBody(owner, `/clubs/${club.id}/roster`)).items[0],
    (await getBody(owner, `/sessions/${session.id}/attendance`)).items[0],
    (await getBody(owner, '/me/dashboard')).overview,
    (await getBody(owner, `/clubs/${club.id}/debts`)).items[0],
    (await getBody(owner, `/clubs/${club.id}/balances`)).items[0],
    await getBody(owner, `/clubs/${club.id}/finance`),
  ];
  return summaries.map((summary) => summary.debtMinor);
}

it.each([
  ['2027-03-10T21:59:59Z', 70_000],
  ['2027-03-10T22:00:00Z', 100_000],
])('at %s reports a debt of %d from every endpoint', async (now, expectedDebtMinor) => {
  const membership = await createMembership();
  const session = await createSession(membership.group);
  await createCharge(membership, { amountMinor: 120_000, dueDate: '2027-03-07' });
  await createCharge(membership, { amountMinor: 30_000, dueDate: TODAY });
  await createCharge(membership, { dueDate: '2027-03-01', status: 'cancelled' });
  await postPayment(membership, { amountMinor: 50_000 });
  testServer.context.clock.setNow(now);

  expect(await listReportedDebts(membership, session)).toEqual(Array(9).fill(expectedDebtMinor));
});

it('drops the no_valid_pass warning after a transfer to individual lessons', async () => {
  const membership = await createMembership({ billingMode: 'pass' });

  await updateMembershipAt(NOW, membership, { groupId: null });

  const roster = await getBody(membership.club.owner, `/clubs/${membership.club.id}/roster`);
  expect(roster.items).toMatchObject([{ warnings: [] }]);
});
