import { and, eq } from 'drizzle-orm';

import type { UserContext } from '../config/context.js';
import { guardians, participants } from '../models/participants.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';

/** Admits the participant's guardians. */
export async function requireParticipantAccess(
  { database, userId }: UserContext,
  participantId: string,
): Promise<void> {
  const [row] = await database
    .select({ guardianUserId: guardians.userId })
    .from(participants)
    .leftJoin(
      guardians,
      and(eq(guardians.participantId, participants.id), eq(guardians.userId, userId)),
    )
    .where(eq(participants.id, participantId));
  if (!row) throw new NotFoundError('participant', participantId);
  if (!row.guardianUserId) {
    throw new ForbiddenError(
      `userId=${userId} is not a guardian of participantId=${participantId}`,
    );
  }
}

/** Admits the guardian who manages the participant's other guardians. */
export async function requirePrimaryGuardian(
  { database, userId }: UserContext,
  participantId: string,
): Promise<void> {
  const [participant] = await database
    .select({ ownerUserId: participants.ownerUserId })
    .from(participants)
    .where(eq(participants.id, participantId));
  if (!participant) throw new NotFoundError('participant', participantId);
  if (participant.ownerUserId !== userId) {
    throw new ForbiddenError(
      `userId=${userId} is not the primary guardian of participantId=${participantId}`,
      'primary_guardian_only',
    );
  }
}

/** For a family's list, which covers all of the user's participants unless `participantId` is set. */
export async function requireParticipantFilterAccess(
  context: UserContext,
  participantId: string | undefined,
): Promise<void> {
  if (participantId) await requireParticipantAccess(context, participantId);
}
