import { and, desc, eq, isNull } from 'drizzle-orm';

import { getMembershipGroupId, lockEnrollingGroup } from './admission.js';
import { enrollParticipant } from './membershipCreation.js';
import { getMembership } from './membershipQueries.js';
import { assertParticipantNotRemoved } from './removedParticipants.js';
import { insertUnclaimedStudent } from './unclaimedStudents.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import type {
  AddStudentInput,
  CreateMembershipInput,
  EnrollmentInput,
  Membership,
} from '../../schemas/memberships.js';
import { getDateInZone } from '../../utils/dates.js';
import { ForbiddenError } from '../../utils/errors.js';
import { createIdInUseError } from '../clientIds.js';
import { lockClub } from '../locks.js';

type Student = Pick<MembershipRow, 'participantId' | 'signatureId'>;

async function isRepeatedRequest(
  context: AppContext,
  membershipId: string,
  clubId: string,
): Promise<boolean> {
  const [existing] = await context.database
    .select({ clubId: memberships.clubId })
    .from(memberships)
    .where(eq(memberships.id, membershipId));
  if (existing && existing.clubId !== clubId) {
    throw createIdInUseError(membershipId);
  }
  return existing !== undefined;
}

/** Enrolls, without an application, the student that `resolveStudent` creates or finds. */
function enrollStudent(
  userContext: UserContext,
  { id, clubId, groupId, joinDate, firstChargeMinor }: EnrollmentInput,
  resolveStudent: (context: UserContext, groupId: string | null) => Promise<Student>,
): Promise<Membership> {
  return runInTransaction(userContext, async (context) => {
    const club = await lockClub(context, clubId);
    if (id && (await isRepeatedRequest(context, id, clubId))) return getMembership(context, id);
    const group = groupId ? await lockEnrollingGroup(context, clubId, groupId) : null;
    const membership = await enrollParticipant(context, group, {
      ...(await resolveStudent(context, getMembershipGroupId(group))),
      id,
      clubId,
      joinDate: joinDate ?? getDateInZone(context.clock.getNow(), club.timeZone),
      firstChargeMinor,
    });
    return getMembership(context, membership.id);
  });
}

/** Adds a student who has no account. */
export function addStudent(userContext: UserContext, input: AddStudentInput): Promise<Membership> {
  return enrollStudent(userContext, input, async (context, groupId) => ({
    participantId: await insertUnclaimedStudent(context, { clubId: input.clubId, groupId }, input),
    signatureId: null,
  }));
}

/** Adds a present or former student of the club to more classes, under their latest signature. */
export function createMembership(
  userContext: UserContext,
  input: CreateMembershipInput,
): Promise<Membership> {
  const { clubId, participantId } = input;
  return enrollStudent(userContext, input, async (context) => {
    const [student] = await context.database
      .select({ participantId: memberships.participantId, signatureId: memberships.signatureId })
      .from(memberships)
      .where(and(eq(memberships.clubId, clubId), eq(memberships.participantId, participantId)))
      .orderBy(isNull(memberships.signatureId), desc(memberships.createdAt))
      .limit(1);
    if (!student) {
      throw new ForbiddenError(
        `participantId=${participantId} is not a student of clubId=${clubId}`,
      );
    }
    await assertParticipantNotRemoved(context, participantId);
    return student;
  });
}
