import { eq } from 'drizzle-orm';

import { requireClubCoach, requireClubOwner, requireMembershipCoach } from './clubs.js';
import { requirePrimaryGuardian } from './participants.js';
import type { UserContext } from '../config/context.js';
import { type InvitationRow, invitations } from '../models/invitations.js';
import { NotFoundError } from '../utils/errors.js';

const TARGET_POLICIES = {
  student: requireMembershipCoach,
  guardian: requirePrimaryGuardian,
  coach: requireClubOwner,
};

/** Admits whoever may create and list invitations of `kind` for `targetId`. */
export async function requireInviter(
  context: UserContext,
  { kind, targetId }: { kind: InvitationRow['kind']; targetId: string },
): Promise<void> {
  await TARGET_POLICIES[kind](context, targetId);
}

/** Admits whoever could have created the invitation. */
export async function requireInvitationManager(
  context: UserContext,
  invitationId: string,
): Promise<void> {
  const [invitation] = await context.database
    .select()
    .from(invitations)
    .where(eq(invitations.id, invitationId));
  if (invitation?.clubId) {
    const requireClubRole = invitation.kind === 'coach' ? requireClubOwner : requireClubCoach;
    await requireClubRole(context, invitation.clubId);
  } else if (invitation?.participantId) {
    await requirePrimaryGuardian(context, invitation.participantId);
  } else {
    throw new NotFoundError('invitation', invitationId);
  }
}
