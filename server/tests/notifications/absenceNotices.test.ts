import { expect, it } from 'vitest';

import { attendance } from '../../src/models/attendance.js';
import { createGroup, createMembership, createSession } from '../support/factories.js';
import { readInbox } from '../support/notificationFactories.js';
import { requestAs, testServer } from '../support/testServer.js';

const DATE_RANGE = { startDate: '2027-03-12', endDate: '2027-03-15' };

function reportAbsence(membership, values) {
  return requestAs(membership.guardian)
    .post('/absence-notices')
    .send({ membershipId: membership.id, ...values });
}

async function getOverview(membership) {
  return (
    await requestAs(membership.guardian)
      .get(`/memberships/${membership.id}/absence-notices`)
      .expect(200)
  ).body;
}

it('notifies the coach and writes no mark', async () => {
  const membership = await createMembership();
  const session = await createSession(membership.group);

  await reportAbsence(membership, { sessionId: session.id, reason: 'Ill' }).expect(201);

  expect(await readInbox(membership.club.owner)).toMatchObject([
    { body: 'Will be away: 10 March.\nIll', target: { sessionId: session.id } },
  ]);
  expect(await testServer.context.database.$count(attendance)).toBe(0);
});

it('covers the sessions inside a date range', async () => {
  const membership = await createMembership();
  for (const day of [11, 12, 15, 16])
    await createSession(membership.group, { date: `2027-03-${day}` });

  const { body: notice } = await reportAbsence(membership, DATE_RANGE).expect(201);

  const { sessions } = await getOverview(membership);
  expect(sessions.map((session) => session.noticeId)).toEqual([null, notice.id, notice.id, null]);
});

it('follows a moved session', async () => {
  const membership = await createMembership();
  const session = await createSession(membership.group);
  await reportAbsence(membership, { sessionId: session.id });

  await requestAs(membership.club.owner)
    .patch(`/sessions/${session.id}`)
    .send({ startsAt: '2027-03-13T10:00:00Z' })
    .expect(200);

  expect((await getOverview(membership)).items).toMatchObject([
    { startDate: '2027-03-13', endDate: '2027-03-13' },
  ]);
});

it('accepts one of two concurrent identical notices', async () => {
  const membership = await createMembership();

  const responses = await Promise.all([
    reportAbsence(membership, DATE_RANGE),
    reportAbsence(membership, DATE_RANGE),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
});

it.each([
  [{}, 'absence_period_required'],
  [{ startDate: '2027-03-09', endDate: '2027-03-11' }, 'absence_in_past'],
  [{ startDate: '2027-03-12', endDate: '2027-03-11' }, 'validation_failed'],
])('rejects the period %o with %s', async (period, expectedCode) => {
  const response = await reportAbsence(await createMembership(), period).expect(422);

  expect(response.body.code).toBe(expectedCode);
});

it("returns 422 for a past, a cancelled and another group's session", async () => {
  const membership = await createMembership();
  const sessions = [
    await createSession(membership.group, { date: '2027-03-09' }),
    await createSession(membership.group, { status: 'cancelled' }),
    await createSession(await createGroup()),
  ];

  for (const session of sessions) {
    const response = await reportAbsence(membership, { sessionId: session.id });
    expect(response.body.code).toBe('absence_session_unavailable');
  }
});

it("replaces the coach's entry when the notice is withdrawn", async () => {
  const membership = await createMembership();
  const { body: notice } = await reportAbsence(membership, DATE_RANGE);
  await readInbox(membership.club.owner);

  await requestAs(membership.guardian).delete(`/absence-notices/${notice.id}`).expect(204);

  expect((await getOverview(membership)).items).toEqual([]);
  expect(await readInbox(membership.club.owner)).toMatchObject([{ title: 'Absence withdrawn' }]);
});
