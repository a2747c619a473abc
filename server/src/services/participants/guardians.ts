import { and, eq } from 'drizzle-orm';

import { type AppContext, runInTransaction } from '../../config/context.js';
import { guardians, participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { GuardianList } from '../../schemas/guardians.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { lockParticipant } from '../locks.js';
import { createUserContact } from '../userContacts.js';

export async function listGuardians(
  context: AppContext,
  participantId: string,
): Promise<GuardianList> {
  const rows = await context.database
    .select({ user: users, participant: participants })
    .from(guardians)
    .innerJoin(users, eq(users.id, guardians.userId))
    .innerJoin(participants, eq(participants.id, guardians.participantId))
    .where(eq(guardians.participantId, participantId))
    .orderBy(guardians.createdAt, users.id);
  if (!rows[0]) throw new NotFoundError('participant', participantId);
  return {
    participantName: rows[0].participant.name,
    items: rows.map(({ user, participant }) => ({
      ...createUserContact(context, user),
      isPrimary: user.id === participant.ownerUserId,
    })),
  };
}

export async function addGuardian(
  { database, clock }: AppContext,
  participantId: string,
  userId: string,
): Promise<void> {
  const { rowCount } = await database
    .insert(guardians)
    .values({ participantId, userId, createdAt: clock.getNow() })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new RuleError(
      'already_guardian',
      `userId=${userId} is a guardian of participantId=${participantId}`,
    );
  }
}

export function removeGuardian(
  appContext: AppContext,
  participantId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    const participant = await lockParticipant(context, participantId);
    if (participant?.ownerUserId === userId) {
      throw new RuleError(
        'primary_guardian_required',
        `userId=${userId} is the primary guardian of participantId=${participantId}`,
      );
    }
    await context.database
      .delete(guardians)
      .where(and(eq(guardians.participantId, participantId), eq(guardians.userId, userId)));
  });
}
