import { eq, sql } from 'drizzle-orm';

import { createStudentSummary, studentSummaryColumns } from './studentSummary.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import {
  ENTERED_CONTACT_COLUMNS,
  type EnteredContact,
  enteredContacts,
  isContactOfMembership,
} from '../../models/enteredContacts.js';
import { groups } from '../../models/groups.js';
import { memberships, signatures } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { StudentContact, StudentProfile } from '../../schemas/students.js';
import { calculateAge } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { getAttendanceTotals } from '../attendance/attendanceHistory.js';

const getProfileQuery = definePreparedQuery((database) =>
  database
    .select({
      ...studentSummaryColumns,
      groupId: memberships.groupId,
      groupName: groups.name,
      birthDate: participants.birthDate,
      currency: clubs.currency,
      timeZone: clubs.timeZone,
      ...ENTERED_CONTACT_COLUMNS,
      signature: { rulesVersion: signatures.rulesVersion, createdAt: signatures.createdAt },
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(enteredContacts, isContactOfMembership)
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(signatures, eq(signatures.id, memberships.signatureId))
    .where(eq(memberships.id, sql.placeholder('membershipId')))
    .prepare('get_student_profile'),
);

const getAccountContactsQuery = definePreparedQuery((database) =>
  database
    .select({
      contactType: sql<StudentContact['contactType']>`case
        when ${participants.isSelf} and ${participants.ownerUserId} = ${users.id} then 'self'
        else 'guardian' end`,
      name: users.displayName,
      phone: users.phone,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(guardians, eq(guardians.participantId, participants.id))
    .innerJoin(users, eq(users.id, guardians.userId))
    .where(eq(memberships.id, sql.placeholder('membershipId')))
    .orderBy(guardians.createdAt, users.displayName)
    .prepare('list_student_account_contacts'),
);

/** The coach-entered contact stays listed until an account supplies a phone number. */
function mergeContacts(
  accountContacts: StudentContact[],
  { guardianName, guardianPhone, guardianEmail }: EnteredContact,
): StudentContact[] {
  const enteredContact = { name: guardianName, phone: guardianPhone, email: guardianEmail };
  const isEmpty = !Object.values(enteredContact).some(Boolean);
  if (isEmpty || accountContacts.some(({ phone }) => phone)) return accountContacts;
  return [...accountContacts, { contactType: 'coachEntered', ...enteredContact }];
}

export async function getStudentProfile(
  context: AppContext,
  membershipId: string,
): Promise<StudentProfile> {
  const { database, clock } = context;
  const [[row], accountContacts, attendanceTotals] = await Promise.all([
    getProfileQuery(database).execute({ membershipId, now: clock.getNow() }),
    getAccountContactsQuery(database).execute({ membershipId }),
    getAttendanceTotals(context, membershipId),
  ]);
  if (!row) throw new NotFoundError('membership', membershipId);
  return {
    ...row,
    ...createStudentSummary(row),
    age: row.birthDate ? calculateAge(row.birthDate, row.today) : null,
    hasGuardianAccount: accountContacts.length > 0,
    contacts: mergeContacts(accountContacts, row),
    attendanceTotals,
  };
}
