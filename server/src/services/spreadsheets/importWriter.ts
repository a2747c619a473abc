import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';

import type { Enrollment } from './importPlan.js';
import { hashStudent, type Student } from './StudentIndex.js';
import type { UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { enteredContacts } from '../../models/enteredContacts.js';
import { importedMemberships } from '../../models/imports.js';
import { membershipPeriods, type MembershipRow, memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { passes } from '../../models/passes.js';
import { insertRowsInBulk } from '../../utils/bulkInsert.js';
import { addDays } from '../../utils/dates.js';
import { acceptFulfilledApplications } from '../applications/applicationFulfillment.js';
import { addCharges } from '../finance/ledger.js';
import { insertMemberships } from '../memberships/membershipCreation.js';

/** Bounds the time for which building one statement blocks the event loop. */
const WRITE_BATCH_SIZE = 500;

interface WriteSettings {
  clubId: string;
  today: string;
  /** For the holders of a pass in a group with a monthly price. */
  passBillingMode: MembershipRow['billingMode'];
}

type NewEnrollment = Enrollment & { membershipId: string };

async function writeStudents(
  { database, clock }: UserContext,
  clubId: string,
  students: Student[],
): Promise<void> {
  const createdAt = clock.getNow();
  const rows = students.map(({ participantId, details: { name, birthDate, ...contact } }) => ({
    participant: { id: participantId, name, birthDate, createdAt },
    contact: { ...contact, participantId, clubId },
  }));
  await insertRowsInBulk(
    database,
    participants,
    rows.map((row) => row.participant),
  );
  await insertRowsInBulk(
    database,
    enteredContacts,
    rows.map((row) => row.contact),
  );
}

async function writeMemberships(
  context: UserContext,
  { clubId, today, passBillingMode }: WriteSettings,
  enrollments: NewEnrollment[],
): Promise<void> {
  const { database } = context;
  await insertMemberships(
    context,
    enrollments.map(({ membershipId, row, student, target }) => ({
      id: membershipId,
      clubId,
      groupId: target.groupId,
      participantId: student.participantId,
      signatureId: student.signatureId,
      joinDate: today,
      billingMode: row.pass && target.isMonthly ? passBillingMode : 'groupPrice',
    })),
  );
  await insertRowsInBulk(
    database,
    importedMemberships,
    enrollments.map(({ membershipId, row }) => ({
      membershipId,
      studentHash: hashStudent(clubId, row),
      groupKey: row.groupKey,
    })),
  );

  const pausedIds = enrollments
    .filter(({ row }) => row.isPaused)
    .map(({ membershipId }) => membershipId);
  if (pausedIds.length === 0) return;
  await database
    .update(memberships)
    .set({ status: 'paused' })
    .where(inArray(memberships.id, pausedIds));
  await database
    .update(membershipPeriods)
    .set({ status: 'paused' })
    .where(inArray(membershipPeriods.membershipId, pausedIds));
}

async function writeOpeningBalances(
  context: UserContext,
  { clubId, today }: WriteSettings,
  enrollments: NewEnrollment[],
): Promise<void> {
  const { database, clock, userId: createdBy } = context;
  await insertRowsInBulk(
    database,
    passes,
    enrollments.flatMap(({ membershipId, row: { pass } }) =>
      pass
        ? {
            ...pass,
            clubId,
            membershipId,
            visits: pass.visitsLeft,
            validFrom: pass.validTo < today ? pass.validTo : today,
            createdBy,
            createdAt: clock.getNow(),
          }
        : [],
    ),
  );
  // A charge is a debt from the day after its due date.
  const dueDate = addDays(today, -1);
  await addCharges(
    context,
    enrollments.map(({ membershipId, row }) => ({
      clubId,
      membershipId,
      chargeType: 'openingDebt',
      amountMinor: row.openingDebtMinor,
      dueDate,
      createdBy,
    })),
  );
}

async function acceptPendingApplications(
  context: UserContext,
  clubId: string,
  participantIds: string[],
): Promise<void> {
  const applicants = await context.database
    .selectDistinct({ participantId: applications.participantId })
    .from(applications)
    .where(
      and(
        eq(applications.clubId, clubId),
        eq(applications.status, 'pending'),
        inArray(applications.participantId, participantIds),
      ),
    );
  for (const { participantId } of applicants) {
    await acceptFulfilledApplications(context, { clubId, participantId });
  }
}

/** The caller's transaction holds the locks of the club and its groups, and has checked capacity. */
export async function writeEnrollments(
  context: UserContext,
  settings: WriteSettings,
  enrollments: Enrollment[],
): Promise<void> {
  const students = uniq(enrollments.map(({ student }) => student));
  const newStudents = students.filter(({ state }) => state === 'new');
  await writeStudents(context, settings.clubId, newStudents);
  const newEnrollments = enrollments.map((enrollment) => ({
    ...enrollment,
    membershipId: randomUUID(),
  }));
  for (const batch of chunk(newEnrollments, WRITE_BATCH_SIZE)) {
    await writeMemberships(context, settings, batch);
    await writeOpeningBalances(context, settings, batch);
  }
  await acceptPendingApplications(
    context,
    settings.clubId,
    students.filter(({ state }) => state === 'current').map(({ participantId }) => participantId),
  );
}
