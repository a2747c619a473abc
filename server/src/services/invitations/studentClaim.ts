import { eq } from 'drizzle-orm';

import type { UserContext } from '../../config/context.js';
import type { ClubRow } from '../../models/clubs.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { type ParticipantRow, participants } from '../../models/participants.js';
import type { StudentClaim } from '../../schemas/invitations.js';
import { RuleError } from '../../utils/errors.js';
import { acceptFulfilledApplications } from '../applications/applicationFulfillment.js';
import { getClubSettings } from '../clubSettings.js';
import { assertNotMember } from '../memberships/admission.js';
import { getEnteredContact, saveEnteredContact } from '../memberships/enteredContacts.js';
import { getUnclaimedStudent } from '../memberships/unclaimedStudents.js';
import { publishEvents } from '../notifications/publishEvents.js';
import { assertBirthDateNotFuture } from '../participants/birthDates.js';
import { addGuardian } from '../participants/guardians.js';
import { signMemberships } from '../signatures/signatures.js';

/** Adds the student to the user's profile as a new child. */
async function assignStudent(
  context: UserContext,
  clubId: string,
  student: ParticipantRow,
  claim: StudentClaim,
): Promise<void> {
  const birthDate = claim.birthDate ?? student.birthDate;
  if (!birthDate) {
    throw new RuleError('value_required', `participantId=${student.id} has no birthDate`, {
      field: 'birthDate',
    });
  }
  const { today } = await getClubSettings(context, clubId);
  assertBirthDateNotFuture(birthDate, today);
  await context.database
    .update(participants)
    .set({ ownerUserId: context.userId, name: claim.name, birthDate })
    .where(eq(participants.id, student.id));
  await addGuardian(context, student.id, context.userId);
}

/** Moves the student's memberships, with their history, to `participantId` and deletes the student. */
async function mergeStudent(
  context: UserContext,
  clubId: string,
  student: ParticipantRow,
  studentMemberships: MembershipRow[],
  participantId: string,
): Promise<void> {
  const { database } = context;
  for (const membership of studentMemberships.filter(({ status }) => status !== 'left')) {
    await assertNotMember(context, { ...membership, participantId });
  }
  await database
    .update(memberships)
    .set({ participantId })
    .where(eq(memberships.participantId, student.id));
  // The guardian's account may have no phone number, so the coach keeps the one they entered.
  const contact = await getEnteredContact(context, { clubId, participantId: student.id });
  if (contact.guardianPhone) await saveEnteredContact(context, { clubId, participantId }, contact);
  await database.delete(participants).where(eq(participants.id, student.id));
}

/** Makes the user the guardian of a coach-added student. The caller holds the club's lock. */
export async function claimStudent(
  context: UserContext,
  club: ClubRow,
  studentId: string,
  claim: StudentClaim,
): Promise<void> {
  const student = await getUnclaimedStudent(context, studentId);
  const studentMemberships = await context.database
    .select()
    .from(memberships)
    .where(eq(memberships.participantId, studentId))
    .orderBy(memberships.id)
    .for('no key update');

  if (claim.participantId)
    await mergeStudent(context, club.id, student, studentMemberships, claim.participantId);
  else await assignStudent(context, club.id, student, claim);

  const participantId = claim.participantId ?? studentId;
  await signMemberships(context, { club, participantId }, claim);
  await acceptFulfilledApplications(context, { clubId: club.id, participantId });
  const [membership] = studentMemberships;
  if (membership)
    await publishEvents(context, [{ type: 'student_claimed', membershipId: membership.id }]);
}
