import { requireParticipantAccess } from './participants.js';
import type { UserContext } from '../config/context.js';

/** For a family's list, which covers all of the user's participants unless `participantId` is set. */
export async function requireParticipantFilterAccess(
  context: UserContext,
  participantId: string | undefined,
): Promise<void> {
  if (participantId) await requireParticipantAccess(context, participantId);
}
