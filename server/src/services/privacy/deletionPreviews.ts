import { and, countDistinct, eq, ne } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { memberships } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import type {
  AccountDeletionPreview,
  ClubDeletionPreview,
  ParticipantOutcome,
} from '../../schemas/privacy.js';
import { collateUkrainian, getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { totalUnpaidMinor } from '../finance/sqlFragments.js';

/** The user's own participant is always erased; a child only without another guardian. */
export async function listParticipantOutcomes({
  database,
  userId,
}: UserContext): Promise<ParticipantOutcome[]> {
  const rows = await database
    .select({
      participant: participants,
      guardianCount: database.$count(guardians, eq(guardians.participantId, participants.id)),
      currentMembershipCount: database.$count(
        memberships,
        and(eq(memberships.participantId, participants.id), ne(memberships.status, 'left')),
      ),
    })
    .from(guardians)
    .innerJoin(participants, eq(participants.id, guardians.participantId))
    .where(eq(guardians.userId, userId))
    .orderBy(collateUkrainian(participants.name));
  return rows.map(({ participant, guardianCount, currentMembershipCount }) => ({
    id: participant.id,
    name: participant.name,
    isErased: guardianCount === 1 || (participant.isSelf && participant.ownerUserId === userId),
    currentMembershipCount,
  }));
}

export async function previewAccountDeletion(
  context: UserContext,
): Promise<AccountDeletionPreview> {
  const ownedClubs = await context.database
    .select({ id: clubs.id, name: clubs.name, otherCoachCount: countDistinct(clubCoaches.userId) })
    .from(clubs)
    .leftJoin(clubCoaches, and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.role, 'coach')))
    .where(eq(clubs.ownerUserId, context.userId))
    .groupBy(clubs.id)
    .orderBy(collateUkrainian(clubs.name));
  return { ownedClubs, participants: await listParticipantOutcomes(context) };
}

export async function previewClubDeletion(
  context: AppContext,
  clubId: string,
): Promise<ClubDeletionPreview> {
  const { database } = context;
  const { name, currency } = await getClubSettings(context, clubId);
  const studentRows = await database
    .select({ studentCount: countDistinct(memberships.participantId) })
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), ne(memberships.status, 'left')));
  const unpaidRows = await database
    .select({ unpaidMinor: totalUnpaidMinor })
    .from(charges)
    .where(and(eq(charges.clubId, clubId), eq(charges.status, 'due')));
  return {
    clubName: name,
    currency,
    ...getSingleRow(studentRows),
    ...getSingleRow(unpaidRows),
    pendingApplicationCount: await database.$count(
      applications,
      and(eq(applications.clubId, clubId), eq(applications.status, 'pending')),
    ),
  };
}
