import { and, eq, isNull } from 'drizzle-orm';

import { iterateInBatches } from './batches.js';
import { getComparisonKey } from './sheets.js';
import { createStudent, type Student, StudentIndex } from './StudentIndex.js';
import type { AppContext } from '../../config/context.js';
import {
  ENTERED_CONTACT_COLUMNS,
  enteredContacts,
  isContactOfMembership,
} from '../../models/enteredContacts.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { importedMemberships } from '../../models/imports.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { collateUkrainian } from '../../utils/queries.js';

export function listActiveGroups({ database }: AppContext, clubId: string): Promise<GroupRow[]> {
  return database
    .select()
    .from(groups)
    .where(and(eq(groups.clubId, clubId), isNull(groups.archivedAt)))
    .orderBy(collateUkrainian(groups.name));
}

/** Indexes the club's current and former students. */
export async function loadStudentIndex(
  { database }: AppContext,
  clubId: string,
): Promise<StudentIndex> {
  const periodRows = await database
    .select({
      participant: participants,
      ...ENTERED_CONTACT_COLUMNS,
      status: memberships.status,
      signatureId: memberships.signatureId,
      groupId: membershipPeriods.groupId,
      groupName: groups.name,
      source: importedMemberships,
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(enteredContacts, isContactOfMembership)
    .innerJoin(membershipPeriods, eq(membershipPeriods.membershipId, memberships.id))
    .leftJoin(groups, eq(groups.id, membershipPeriods.groupId))
    .leftJoin(importedMemberships, eq(importedMemberships.membershipId, memberships.id))
    .where(eq(memberships.clubId, clubId))
    .orderBy(memberships.createdAt);

  const index = new StudentIndex(clubId);
  const studentsById = new Map<string, Student>();
  for await (const periodRow of iterateInBatches(periodRows)) {
    const { participant, status, signatureId, groupId, groupName, source } = periodRow;
    let student = studentsById.get(participant.id);
    if (!student) {
      const details = { ...periodRow, ...participant };
      student = { ...createStudent(details, participant.id), state: 'former' };
      studentsById.set(participant.id, student);
      index.addStudent(student);
    }
    if (status !== 'left') student.state = 'current';
    student.signatureId = signatureId ?? student.signatureId;
    student.groupIds.add(groupId);
    if (groupName) student.groupKeys.add(getComparisonKey(groupName));
    if (source) {
      student.groupKeys.add(source.groupKey);
      index.addStudent(student, source.studentHash);
    }
  }
  return index;
}
