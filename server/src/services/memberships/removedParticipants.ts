import { eq } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { participants } from '../../models/participants.js';
import { RuleError } from '../../utils/errors.js';

/** Throws for an erased participant, which a coach may not enroll, edit or invite a guardian for. */
export async function assertParticipantNotRemoved(
  { database }: AppContext,
  participantId: string,
): Promise<void> {
  const [participant] = await database
    .select({ erasedAt: participants.erasedAt })
    .from(participants)
    .where(eq(participants.id, participantId))
    // Waits for an erasure in progress, and delays a later one until the caller commits.
    .for('key share');
  if (participant?.erasedAt) {
    throw new RuleError(
      'student_removed',
      `participantId=${participantId} was removed by its last guardian`,
    );
  }
}
