import { eq } from 'drizzle-orm';

import { createGroup, createMembership, insertRow } from './factories.js';
import { requestAs, testServer, TODAY } from './testServer.js';
import { absenceNotices } from '../../src/models/notices.js';
import { sessions } from '../../src/models/sessions.js';
import { syncGroupSessions } from '../../src/services/schedule/sessionGeneration.js';

export function readGroupSessions(group) {
  return testServer.context.database
    .select()
    .from(sessions)
    .where(eq(sessions.groupId, group.id))
    .orderBy(sessions.startsAt);
}

/** Creates a group with its generated sessions, by default on Mondays at 17:00 from 15 March. */
export async function createScheduledGroup(values = {}) {
  const group = await createGroup({ slots: [{ weekday: 1, startTime: '17:00' }], ...values });
  await syncGroupSessions(testServer.context, [group.id]);
  return { ...group, sessions: await readGroupSessions(group) };
}

export function insertAbsenceNotice(membership, values = {}) {
  return insertRow(absenceNotices, {
    clubId: membership.clubId,
    membershipId: membership.id,
    startDate: TODAY,
    endDate: TODAY,
    reportedBy: membership.guardian.id,
    ...values,
  });
}

/** Returns a participant's second membership, whose period overlaps the first one's before today. */
export async function createRejoinedMembership() {
  const { id, club, group, participant } = await createMembership();
  await requestAs(club.owner).patch(`/memberships/${id}`).send({ status: 'left' }).expect(200);
  return createMembership({ group, participant, joinDate: '2027-03-01' });
}
