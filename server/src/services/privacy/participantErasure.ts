import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { ERASED_NAME } from './erasedNames.js';
import type { AppContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { enteredContacts } from '../../models/enteredContacts.js';
import { charges } from '../../models/finance.js';
import { importedMemberships } from '../../models/imports.js';
import { invitations } from '../../models/invitations.js';
import { individualLessons } from '../../models/lessons.js';
import { type MembershipRow, memberships, signatures } from '../../models/memberships.js';
import { absenceNotices } from '../../models/notices.js';
import { guardians, type ParticipantRow, participants } from '../../models/participants.js';
import { progressNotes } from '../../models/progressNotes.js';
import { lockGroups, lockMemberships } from '../locks.js';
import { endMemberships } from '../memberships/membershipEnding.js';
import { publishEvents } from '../notifications/publishEvents.js';

function matchPendingApplications(participantIds: string[]): SQL | undefined {
  return and(
    inArray(applications.participantId, participantIds),
    eq(applications.status, 'pending'),
  );
}

function listMemberships(
  { database }: AppContext,
  participantIds: string[],
): Promise<MembershipRow[]> {
  return database
    .select()
    .from(memberships)
    .where(inArray(memberships.participantId, participantIds));
}

/**
 * Locks the participants after the groups and memberships that their erasure changes. `for update`
 * also blocks inserts of applications, memberships and guardians that reference them.
 */
export async function lockParticipantsForErasure(
  context: AppContext,
  participantIds: string[],
): Promise<ParticipantRow[]> {
  const applicationRows = await context.database
    .select({ groupId: applications.groupId })
    .from(applications)
    .where(matchPendingApplications(participantIds));
  const groupIds = applicationRows.map(({ groupId }) => groupId);
  await lockGroups(context, groupIds);
  const membershipIds = (await listMemberships(context, participantIds)).map(({ id }) => id);
  await lockMemberships(context, membershipIds);
  return context.database
    .select()
    .from(participants)
    .where(inArray(participants.id, participantIds))
    .orderBy(participants.id)
    .for('update');
}

async function eraseMemberships(context: AppContext, participantIds: string[]): Promise<void> {
  const { database } = context;
  const membershipRows = await listMemberships(context, participantIds);
  const membershipIds = membershipRows.map(({ id }) => id);
  await endMemberships(context, membershipIds);
  await publishEvents(
    context,
    membershipRows
      .filter(({ status }) => status !== 'left')
      .map(({ id }) => ({ type: 'member_left', membershipId: id })),
  );
  for (const table of [progressNotes, absenceNotices, importedMemberships]) {
    await database.delete(table).where(inArray(table.membershipId, membershipIds));
  }
  await database
    .update(charges)
    .set({ description: null })
    .where(inArray(charges.membershipId, membershipIds));
  await database
    .update(individualLessons)
    .set({ cancelReason: null })
    .where(inArray(individualLessons.membershipId, membershipIds));
}

/** Deletes those of the participants that no guardian and no club has a record of. */
export async function deleteOrphanedParticipants(
  { database }: AppContext,
  participantIds: string[],
): Promise<void> {
  const isUnreferenced = [guardians, memberships, applications].map((table) =>
    eq(database.$count(table, eq(table.participantId, participants.id)), 0),
  );
  await database
    .delete(participants)
    .where(and(inArray(participants.id, participantIds), ...isUnreferenced));
}

/**
 * Ends the participants' enrollment and erases all text about them. Clubs keep their amounts and
 * marks. The caller has called `lockParticipantsForErasure`.
 */
export async function eraseParticipants(
  context: AppContext,
  participantIds: string[],
): Promise<void> {
  const { database } = context;
  const now = context.clock.getNow();
  await database
    .update(applications)
    .set({ status: 'withdrawn', decidedAt: now })
    .where(matchPendingApplications(participantIds));
  await database
    .update(applications)
    .set({ note: '', rejectReason: null })
    .where(inArray(applications.participantId, participantIds));
  await eraseMemberships(context, participantIds);
  for (const table of [signatures, invitations, guardians, enteredContacts]) {
    await database.delete(table).where(inArray(table.participantId, participantIds));
  }
  await database
    .update(participants)
    .set({
      name: ERASED_NAME,
      birthDate: null,
      ownerUserId: null,
      isSelf: false,
      erasedAt: now,
    })
    .where(inArray(participants.id, participantIds));
  await deleteOrphanedParticipants(context, participantIds);
}
