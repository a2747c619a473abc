import { eq } from 'drizzle-orm';

import type { UserContext } from '../config/context.js';
import { participants } from '../models/participants.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';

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
