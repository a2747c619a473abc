import { and, desc, eq, exists, gt, lte, or, type SQL } from 'drizzle-orm';

import { generateInvitationCode, hashInvitationCode } from './invitationCodes.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { clubCoaches } from '../../models/clubs.js';
import { type InvitationRow, invitations } from '../../models/invitations.js';
import { participants } from '../../models/participants.js';
import type { CreatedInvitation, Invitation, InvitationTarget } from '../../schemas/invitations.js';
import { RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { lockClub } from '../locks.js';
import { getMembership } from '../memberships/membershipQueries.js';
import { getUnclaimedStudent } from '../memberships/unclaimedStudents.js';

const LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_USABLE_INVITATION_COUNT = 10;

type InvitationSubject = Pick<InvitationRow, 'kind'> & { clubId?: string; participantId?: string };

/** The `invitations` row has not expired, and its creator may still grant the access it offers. */
export function isInvitationUsable({ database, clock }: AppContext): SQL | undefined {
  const creatorAsCoach = database
    .select()
    .from(clubCoaches)
    .where(
      and(
        eq(clubCoaches.clubId, invitations.clubId),
        eq(clubCoaches.userId, invitations.createdBy),
        or(eq(invitations.kind, 'student'), eq(clubCoaches.role, 'owner')),
      ),
    );
  const creatorAsPrimaryGuardian = database
    .select()
    .from(participants)
    .where(
      and(
        eq(participants.id, invitations.participantId),
        eq(participants.ownerUserId, invitations.createdBy),
      ),
    );
  return and(
    gt(invitations.expiresAt, clock.getNow()),
    or(exists(creatorAsCoach), exists(creatorAsPrimaryGuardian)),
  );
}

function hasSubject({ kind, clubId, participantId }: InvitationSubject): SQL | undefined {
  return and(
    eq(invitations.kind, kind),
    clubId ? eq(invitations.clubId, clubId) : undefined,
    participantId ? eq(invitations.participantId, participantId) : undefined,
  );
}

async function resolveSubject(
  context: AppContext,
  { kind, targetId }: InvitationTarget,
): Promise<InvitationSubject> {
  if (kind === 'coach') return { kind, clubId: targetId };
  if (kind === 'guardian') return { kind, participantId: targetId };
  const { clubId, participantId } = await getMembership(context, targetId);
  return { kind, clubId, participantId };
}

async function assertSubjectInvitable(
  context: AppContext,
  subject: InvitationSubject,
): Promise<void> {
  const { database } = context;
  const { kind, participantId } = subject;
  if (participantId && kind === 'student') await getUnclaimedStudent(context, participantId);
  if (participantId && kind === 'guardian') {
    const isSelfParticipant = and(eq(participants.id, participantId), participants.isSelf);
    if ((await database.$count(participants, isSelfParticipant)) > 0) {
      throw new RuleError(
        'guardian_for_child_only',
        `participantId=${participantId} has isSelf=true`,
      );
    }
  }
  const invitationCount = await database.$count(
    invitations,
    and(hasSubject(subject), isInvitationUsable(context)),
  );
  if (invitationCount >= MAX_USABLE_INVITATION_COUNT) {
    throw new RuleError(
      'invitation_limit_reached',
      `The target has invitationCount=${invitationCount}`,
    );
  }
}

/** A student has one invitation at a time: a new one replaces the previous one. */
export function createInvitation(
  userContext: UserContext,
  target: InvitationTarget,
): Promise<CreatedInvitation> {
  return runInTransaction(userContext, async (context) => {
    const subject = await resolveSubject(context, target);
    if (subject.clubId) await lockClub(context, subject.clubId);
    await assertSubjectInvitable(context, subject);

    const createdAt = context.clock.getNow();
    const isObsolete =
      subject.kind === 'student' ? undefined : lte(invitations.expiresAt, createdAt);
    await context.database.delete(invitations).where(and(hasSubject(subject), isObsolete));

    const code = generateInvitationCode();
    const invitationRows = await context.database
      .insert(invitations)
      .values({
        ...subject,
        codeHash: hashInvitationCode(code),
        createdBy: context.userId,
        expiresAt: new Date(createdAt.getTime() + LIFETIME_MS),
        createdAt,
      })
      .returning();
    return { ...getSingleRow(invitationRows), code };
  });
}

export async function listInvitations(
  context: AppContext,
  target: InvitationTarget,
): Promise<{ items: Invitation[] }> {
  const subject = await resolveSubject(context, target);
  const items = await context.database
    .select()
    .from(invitations)
    .where(and(hasSubject(subject), isInvitationUsable(context)))
    .orderBy(desc(invitations.createdAt));
  return { items };
}

export async function revokeInvitation(context: AppContext, invitationId: string): Promise<void> {
  await context.database.delete(invitations).where(eq(invitations.id, invitationId));
}
