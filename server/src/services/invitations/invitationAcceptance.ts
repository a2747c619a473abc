import { and, arrayContains, eq, not, type SQL, sql } from 'drizzle-orm';

import { hashInvitationCode } from './invitationCodes.js';
import { isInvitationUsable } from './invitations.js';
import { claimStudent } from './studentClaim.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { clubRules, clubs } from '../../models/clubs.js';
import { invitations } from '../../models/invitations.js';
import { participants } from '../../models/participants.js';
import { type UserRow, users } from '../../models/users.js';
import type { AcceptInvitationInput, InvitationPreview } from '../../schemas/invitations.js';
import { RuleError } from '../../utils/errors.js';
import { addCoach } from '../clubs/coaches.js';
import { isCurrentRulesVersion } from '../conditions.js';
import { lockClub, lockParticipant, lockUser } from '../locks.js';
import { addGuardian } from '../participants/guardians.js';

function hasUsableCode(context: AppContext, code: string): SQL | undefined {
  return and(eq(invitations.codeHash, hashInvitationCode(code)), isInvitationUsable(context));
}

/** One error for an unknown, expired, revoked and used code, so that it reveals nothing. */
function createInvalidCodeError(): RuleError {
  return new RuleError('invitation_invalid', 'code matches no usable invitation', {
    field: 'code',
  });
}

export async function previewInvitation(
  context: AppContext,
  code: string,
): Promise<InvitationPreview> {
  const [row] = await context.database
    .select({
      kind: invitations.kind,
      inviterName: users.displayName,
      club: { id: clubs.id, name: clubs.name, rulesVersion: clubs.rulesVersion },
      rulesText: clubRules.text,
      participant: { name: participants.name, birthDate: participants.birthDate },
    })
    .from(invitations)
    .innerJoin(users, eq(users.id, invitations.createdBy))
    .leftJoin(participants, eq(participants.id, invitations.participantId))
    .leftJoin(clubs, eq(clubs.id, invitations.clubId))
    .leftJoin(clubRules, isCurrentRulesVersion)
    .where(hasUsableCode(context, code));
  if (!row) throw createInvalidCodeError();
  return { ...row, club: row.club && { ...row.club, rulesText: row.rulesText ?? '' } };
}

async function addUserRole(context: UserContext, role: UserRow['roles'][number]): Promise<void> {
  await context.database
    .update(users)
    .set({ roles: sql`array_append(${users.roles}, ${role})` })
    .where(and(eq(users.id, context.userId), not(arrayContains(users.roles, [role]))));
}

/** A refusal rolls the transaction back, which leaves the code usable. */
export function acceptInvitation(
  userContext: UserContext,
  { code, claim }: AcceptInvitationInput,
): Promise<void> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    const [invitation] = await database
      .select()
      .from(invitations)
      .where(hasUsableCode(context, code));
    if (!invitation) throw createInvalidCodeError();
    const { clubId, participantId } = invitation;
    await lockUser(context, userId);
    const club = clubId ? await lockClub(context, clubId) : null;
    if (!club && participantId) await lockParticipant(context, participantId);
    // Of parallel requests with one code, only one deletes the row.
    const { rowCount } = await database.delete(invitations).where(hasUsableCode(context, code));
    if (rowCount === 0) throw createInvalidCodeError();

    if (club && participantId) {
      if (!claim) throw new RuleError('rules_not_accepted', 'claim is required for kind=student');
      await claimStudent(context, club, participantId, claim);
      if (!claim.participantId) await addUserRole(context, 'parent');
    } else if (club) {
      await addCoach(context, club.id, userId);
      await addUserRole(context, 'coach');
    } else if (participantId) {
      await addGuardian(context, participantId, userId);
      await addUserRole(context, 'parent');
    }
  });
}
