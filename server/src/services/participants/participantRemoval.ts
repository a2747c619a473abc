import { and, eq, inArray, ne } from 'drizzle-orm';

import { runInTransaction, type UserContext } from '../../config/context.js';
import type { ErrorCode } from '../../locales/index.js';
import { applications } from '../../models/applications.js';
import { charges } from '../../models/finance.js';
import { invitations } from '../../models/invitations.js';
import { memberships } from '../../models/memberships.js';
import { guardians, type ParticipantRow, participants } from '../../models/participants.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';

interface ClubRecordSummary {
  hasRecords: boolean;
  /** Why the participant's last guardian cannot be unlinked. */
  refusalCode?: ErrorCode;
}

/** `for update` also blocks inserts of applications, memberships and guardians that reference it. */
async function lockParticipant(
  { database }: UserContext,
  participantId: string,
): Promise<ParticipantRow> {
  const [participant] = await database
    .select()
    .from(participants)
    .where(eq(participants.id, participantId))
    .for('update');
  if (!participant) throw new NotFoundError('participant', participantId);
  return participant;
}

async function summarizeClubRecords(
  { database }: UserContext,
  participantId: string,
): Promise<ClubRecordSummary> {
  const applicationRows = await database
    .select({ status: applications.status })
    .from(applications)
    .where(eq(applications.participantId, participantId));
  const membershipRows = await database
    .select({ id: memberships.id, status: memberships.status })
    .from(memberships)
    .where(eq(memberships.participantId, participantId));
  const membershipIds = membershipRows.map(({ id }) => id);
  const dueChargeCount = await database.$count(
    charges,
    and(inArray(charges.membershipId, membershipIds), eq(charges.status, 'due')),
  );

  if (membershipRows.some(({ status }) => status !== 'left')) {
    return { hasRecords: true, refusalCode: 'participant_enrolled' };
  }
  if (applicationRows.some(({ status }) => status === 'pending')) {
    return { hasRecords: true, refusalCode: 'participant_application_pending' };
  }
  if (dueChargeCount > 0) return { hasRecords: true, refusalCode: 'participant_charges_unpaid' };
  return { hasRecords: applicationRows.length > 0 || membershipRows.length > 0 };
}

async function unlinkGuardian(
  { database, userId }: UserContext,
  participantId: string,
  nextOwnerUserId: string | null,
): Promise<void> {
  await database
    .delete(guardians)
    .where(and(eq(guardians.participantId, participantId), eq(guardians.userId, userId)));
  await database
    .delete(invitations)
    .where(and(eq(invitations.participantId, participantId), eq(invitations.createdBy, userId)));
  await database
    .update(participants)
    .set({ ownerUserId: nextOwnerUserId })
    .where(and(eq(participants.id, participantId), eq(participants.ownerUserId, userId)));
}

/**
 * Removes a child from the caller's account. The row is deleted only if no other guardian and no
 * club has a record of the child; otherwise the caller is unlinked from it.
 */
export function removeParticipant(userContext: UserContext, participantId: string): Promise<void> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    const { name, isSelf, ownerUserId } = await lockParticipant(context, participantId);
    if (isSelf && ownerUserId === userId) {
      throw new RuleError(
        'self_participant_not_removable',
        `participantId=${participantId} has isSelf=true`,
      );
    }

    const [otherGuardian] = await database
      .select()
      .from(guardians)
      .where(and(eq(guardians.participantId, participantId), ne(guardians.userId, userId)))
      .orderBy(guardians.createdAt)
      .limit(1);
    if (otherGuardian) return unlinkGuardian(context, participantId, otherGuardian.userId);

    const { hasRecords, refusalCode } = await summarizeClubRecords(context, participantId);
    if (refusalCode) {
      throw new RuleError(
        refusalCode,
        `userId=${userId} is the last guardian of participantId=${participantId}`,
        {
          values: { name },
        },
      );
    }
    if (hasRecords) return unlinkGuardian(context, participantId, null);
    await database.delete(participants).where(eq(participants.id, participantId));
  });
}
