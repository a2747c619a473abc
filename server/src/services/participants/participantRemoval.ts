import { and, eq, inArray, ne } from 'drizzle-orm';

import { runInTransaction, type UserContext } from '../../config/context.js';
import type { ErrorCode } from '../../locales/index.js';
import { applications } from '../../models/applications.js';
import { charges } from '../../models/finance.js';
import { invitations } from '../../models/invitations.js';
import { memberships } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { eraseParticipants, lockParticipantsForErasure } from '../privacy/participantErasure.js';

/** Returns why the participant's last guardian cannot remove it, if there is a reason. */
async function findRefusalCode(
  { database }: UserContext,
  participantId: string,
): Promise<ErrorCode | undefined> {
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
    return 'participant_enrolled';
  }
  if (applicationRows.some(({ status }) => status === 'pending')) {
    return 'participant_application_pending';
  }
  return dueChargeCount > 0 ? 'participant_charges_unpaid' : undefined;
}

async function unlinkGuardian(
  { database, userId }: UserContext,
  participantId: string,
  nextOwnerUserId: string,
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

/** Removes a child from the caller's account. A child without another guardian is erased. */
export function removeParticipant(userContext: UserContext, participantId: string): Promise<void> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    const [participant] = await lockParticipantsForErasure(context, [participantId]);
    if (!participant) throw new NotFoundError('participant', participantId);
    const { name, isSelf, ownerUserId } = participant;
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

    const refusalCode = await findRefusalCode(context, participantId);
    if (refusalCode) {
      throw new RuleError(
        refusalCode,
        `userId=${userId} is the last guardian of participantId=${participantId}`,
        {
          values: { name },
        },
      );
    }
    await eraseParticipants(context, [participantId]);
  });
}
