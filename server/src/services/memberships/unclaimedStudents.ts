import { eq } from 'drizzle-orm';

import { isCurrentMemberOf } from './admission.js';
import { saveEnteredContact } from './enteredContacts.js';
import { getMembership } from './membershipQueries.js';
import { assertParticipantNotRemoved } from './removedParticipants.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { type ParticipantRow, participants } from '../../models/participants.js';
import type { Membership, UnclaimedStudentInput } from '../../schemas/memberships.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { lockClub } from '../locks.js';
import { assertBirthDateNotFuture } from '../participants/birthDates.js';

// An unclaimed student is a participant that a coach entered and that has no guardian yet.

type StudentValues = Pick<ParticipantRow, 'name' | 'birthDate'>;

async function prepareStudentValues(
  context: AppContext,
  clubId: string,
  input: UnclaimedStudentInput,
): Promise<StudentValues> {
  const { today } = await getClubSettings(context, clubId);
  assertBirthDateNotFuture(input.birthDate, today);
  return { name: input.name, birthDate: input.birthDate ?? null };
}

/** Throws unless the participant is unclaimed. The caller holds the club's lock. */
export async function getUnclaimedStudent(
  context: AppContext,
  participantId: string,
): Promise<ParticipantRow> {
  const [participant] = await context.database
    .select()
    .from(participants)
    .where(eq(participants.id, participantId));
  if (!participant) throw new NotFoundError('participant', participantId);
  if (participant.ownerUserId) {
    throw new RuleError('student_has_account', `participantId=${participantId} has a guardian`);
  }
  await assertParticipantNotRemoved(context, participantId);
  return participant;
}

/** Returns the new participant's id. Refuses a name and birth date that the group already has. */
export async function insertUnclaimedStudent(
  context: AppContext,
  target: Pick<MembershipRow, 'clubId' | 'groupId'>,
  input: UnclaimedStudentInput,
): Promise<string> {
  const values = await prepareStudentValues(context, target.clubId, input);
  const members = await context.database
    .select({ id: participants.id, name: participants.name, birthDate: participants.birthDate })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .where(isCurrentMemberOf(target));
  const duplicate = members.find(
    ({ name, birthDate }) =>
      name.toLowerCase() === values.name.toLowerCase() && birthDate === values.birthDate,
  );
  if (duplicate) {
    throw new RuleError(
      'student_name_taken',
      `participantId=${duplicate.id} in groupId=${target.groupId} has the same name and birthDate`,
      { field: 'name' },
    );
  }
  const participantRows = await context.database
    .insert(participants)
    .values({ ...values, createdAt: context.clock.getNow() })
    .returning({ id: participants.id });
  const participantId = getSingleRow(participantRows).id;
  await saveEnteredContact(context, { clubId: target.clubId, participantId }, input);
  return participantId;
}

export function updateUnclaimedStudent(
  appContext: AppContext,
  membershipId: string,
  input: UnclaimedStudentInput,
): Promise<Membership> {
  return runInTransaction(appContext, async (context) => {
    const { clubId, participantId } = await getMembership(context, membershipId);
    await lockClub(context, clubId);
    const student = await getUnclaimedStudent(context, participantId);
    await context.database
      .update(participants)
      .set(await prepareStudentValues(context, clubId, input))
      .where(eq(participants.id, student.id));
    await saveEnteredContact(context, { clubId, participantId }, input);
    return getMembership(context, membershipId);
  });
}
