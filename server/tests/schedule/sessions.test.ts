import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { charges } from '../../src/models/finance.js';
import { membershipPeriods } from '../../src/models/memberships.js';
import { passes } from '../../src/models/passes.js';
import {
  createGroup,
  createMembership,
  createPass,
  createSession,
  createUser,
} from '../support/factories.js';
import { createPerVisitMembership, markSession } from '../support/financeFactories.js';
import { createRejoinedMembership, readGroupSessions } from '../support/scheduleFactories.js';
import { listRows } from '../support/tables.js';
import { NOW, requestAs, testServer } from '../support/testServer.js';

const WEEK = { startDate: '2027-03-08', endDate: '2027-03-14' };

function postSession(group, values = {}) {
  return requestAs(group.club.owner)
    .post('/sessions')
    .send({ groupId: group.id, startsAt: '2027-03-12T22:30:00Z', durationMin: 45, ...values });
}

function patchSession(group, session, values) {
  return requestAs(group.club.owner).patch(`/sessions/${session.id}`).send(values);
}

async function createAttendedSession({ hasPass }) {
  const membership = await createPerVisitMembership();
  const { group } = membership;
  if (hasPass) await createPass(membership);
  const session = await createSession(group);
  await markSession(membership, session);
  return { group, membership, session };
}

describe('POST /sessions', () => {
  it("dates an extra session in the club's zone", async () => {
    const response = await postSession(await createGroup());

    expect(response).toMatchObject({
      status: 201,
      body: { date: '2027-03-13', status: 'planned' },
    });
  });

  it('creates a retried session once', async () => {
    const group = await createGroup();
    const id = randomUUID();

    await Promise.all([
      postSession(group, { id }).expect(201),
      postSession(group, { id }).expect(201),
    ]);

    expect(await readGroupSessions(group)).toHaveLength(1);
  });

  it.each([{ archivedAt: new Date(NOW) }, { groupType: 'individual' }])(
    'returns 422 for a group with %o',
    async (values) => {
      const response = await postSession(await createGroup(values));

      expect(response).toMatchObject({ status: 422, body: { code: 'session_group_unavailable' } });
    },
  );
});

describe('PATCH /sessions/:id', () => {
  it.each([
    ['2027-03-12T15:00:00Z', '2027-03-10T15:00:00.000Z'],
    ['2027-03-10T15:00:00Z', null],
  ])(
    'after a second move to %s has originalStartsAt=%s',
    async (startsAt, expectedOriginalStart) => {
      const group = await createGroup();
      const session = await createSession(group);
      await patchSession(group, session, { startsAt: '2027-03-11T15:00:00Z' });

      const response = await patchSession(group, session, { startsAt });

      expect(response.body.originalStartsAt).toBe(expectedOriginalStart);
    },
  );

  it('returns the visit to the pass on cancellation', async () => {
    const { group, session } = await createAttendedSession({ hasPass: true });

    await patchSession(group, session, { status: 'cancelled' });

    expect(await listRows(passes)).toMatchObject([{ visitsLeft: 4 }]);
  });

  it('cancels the visit charge on cancellation', async () => {
    const { group, session } = await createAttendedSession({ hasPass: false });

    await patchSession(group, session, { status: 'cancelled' });

    expect(await listRows(charges)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('applies the marks again on restoration', async () => {
    const { group, session } = await createAttendedSession({ hasPass: true });
    await patchSession(group, session, { status: 'cancelled', cancelReason: 'Power cut' });

    const response = await patchSession(group, session, { status: 'planned' });

    expect(response.body).toMatchObject({ status: 'held', cancelReason: null });
    expect(await listRows(passes)).toMatchObject([{ visitsLeft: 3 }]);
  });

  it('refuses to move an attended session to a future day', async () => {
    const { group, session } = await createAttendedSession({ hasPass: true });

    const response = await patchSession(group, session, { startsAt: '2027-03-11T15:00:00Z' });

    expect(response.body.code).toBe('session_move_attended');
  });

  it.each([
    {},
    { startsAt: '2027-02-30T10:00:00Z' },
    { durationMin: 0 },
    { status: 'cancelled', startsAt: NOW },
  ])('returns 422 for %j', async (values) => {
    const group = await createGroup();

    expect((await patchSession(group, await createSession(group), values)).status).toBe(422);
  });
});

describe('GET /sessions', () => {
  it("lists the coach's sessions in the range by start", async () => {
    const group = await createGroup();
    await Promise.all(
      ['2027-03-14', '2027-03-08', '2027-03-15'].map((date) => createSession(group, { date })),
    );
    await createSession(await createGroup());

    const response = await requestAs(group.club.owner).get('/sessions').query(WEEK);

    expect(response.body.items).toMatchObject([{ date: '2027-03-08' }, { date: '2027-03-14' }]);
  });

  it('hides the sessions before the join date from a family', async () => {
    const { group, guardian } = await createMembership({ joinDate: '2027-03-10' });
    await Promise.all(['2027-03-09', '2027-03-10'].map((date) => createSession(group, { date })));

    const response = await requestAs(guardian)
      .get('/sessions')
      .query({ ...WEEK, groupId: group.id });

    expect(response.body.items).toMatchObject([{ date: '2027-03-10' }]);
  });

  it("returns 403 for an outsider's groupId", async () => {
    const { id } = await createGroup();

    const response = await requestAs(await createUser())
      .get('/sessions')
      .query({ ...WEEK, groupId: id });

    expect(response.status).toBe(403);
  });
});

describe('GET /sessions/:id', () => {
  it('returns the counts to a coach', async () => {
    const { group, session } = await createAttendedSession({ hasPass: true });
    await createMembership({ group });

    const response = await requestAs(group.club.owner).get(`/sessions/${session.id}`);

    expect(response.body.counts).toEqual({
      studentCount: 2,
      presentCount: 1,
      reportedAbsenceCount: 0,
    });
  });

  it('counts a student who rejoined with a backdated joinDate once', async () => {
    const { club, group } = await createRejoinedMembership();
    const session = await createSession(group, { date: '2027-03-08' });

    const response = await requestAs(club.owner).get(`/sessions/${session.id}`);

    expect(response.body.counts.studentCount).toBe(1);
  });

  it('returns the mark to the family of a student whose period ended on the session date', async () => {
    const { membership, session } = await createAttendedSession({ hasPass: true });
    await testServer.context.database.update(membershipPeriods).set({ endDate: session.date });

    const response = await requestAs(membership.guardian).get(`/sessions/${session.id}`);

    expect(response.body.familyMembers).toMatchObject([{ mark: 'present' }]);
  });

  it('returns only its own children to a family', async () => {
    const { group, membership, session } = await createAttendedSession({ hasPass: true });
    await createMembership({ group });

    const response = await requestAs(membership.guardian).get(`/sessions/${session.id}`);

    expect(response.body).toMatchObject({
      counts: null,
      familyMembers: [{ membershipId: membership.id, mark: 'present' }],
    });
  });
});
