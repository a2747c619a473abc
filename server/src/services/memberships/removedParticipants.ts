import { and, eq, exists, isNull, or } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { signatures } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { RuleError } from '../../utils/errors.js';

/**
 * A participant that a family has removed, with the child's profile or the whole account, has no
 * guardian but has applied or signed. A coach-added student has done neither.
 */
export async function isParticipantRemoved(
  { database }: AppContext,
  participantId: string,
): Promise<boolean> {
  const hasApplied = exists(
    database.select().from(applications).where(eq(applications.participantId, participantId)),
  );
  const hasSigned = exists(
    database.select().from(signatures).where(eq(signatures.participantId, participantId)),
  );
  const rowCount = await database.$count(
    participants,
    and(
      eq(participants.id, participantId),
      isNull(participants.ownerUserId),
      or(hasApplied, hasSigned),
    ),
  );
  return rowCount > 0;
}

/** Keeps a coach from enrolling, editing or handing over a child that other clubs may have records of. */
export async function assertParticipantNotRemoved(
  context: AppContext,
  participantId: string,
): Promise<void> {
  if (await isParticipantRemoved(context, participantId)) {
    throw new RuleError(
      'student_removed',
      `participantId=${participantId} was removed by its last guardian`,
    );
  }
}
