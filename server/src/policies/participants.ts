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
