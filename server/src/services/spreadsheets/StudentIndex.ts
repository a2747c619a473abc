import { randomUUID } from 'node:crypto';

import type { ParsedRow } from './rowParser.js';
import { getComparisonKey } from './sheets.js';
import type { EnteredContact } from '../../models/enteredContacts.js';
import type { ParticipantRow } from '../../models/participants.js';
import { calculateSha256 } from '../../utils/hashing.js';

type StudentDetails = Pick<ParticipantRow, 'name' | 'birthDate'> & EnteredContact;

/** A student of the club, or one that the file adds. */
export interface Student {
  participantId: string;
  details: StudentDetails;
  state: 'new' | 'current' | 'former';
  signatureId: string | null;
  /** The groups that the student is or was in. Null stands for individual lessons. */
  groupIds: Set<string | null>;
  /** The comparison keys of those groups' names, and of the group cells that were imported. */
  groupKeys: Set<string>;
  /** The rows of the file that add the student to a group. */
  rowsByGroupId: Map<string | null, ParsedRow>;
}

export function createStudent(
  { name, birthDate, guardianName, guardianPhone, guardianEmail }: StudentDetails,
  participantId: string = randomUUID(),
): Student {
  return {
    participantId,
    details: { name, birthDate, guardianName, guardianPhone, guardianEmail },
    state: 'new',
    signatureId: null,
    groupIds: new Set(),
    groupKeys: new Set(),
    rowsByGroupId: new Map(),
  };
}

/** Ignores word order, and a Latin `i` typed for the Ukrainian `і`. */
function getNameKey(name: string): string {
  return getComparisonKey(name).replaceAll('i', 'і').split(' ').sort().join(' ');
}

export function hashStudent(clubId: string, { name, birthDate }: StudentDetails): string {
  return calculateSha256(`${clubId}|${birthDate}|${getNameKey(name)}`);
}

export function areCompatible(first: string | null, second: string | null): boolean {
  return first === null || second === null || first === second;
}

/** Finds the students that a row can describe. */
export class StudentIndex {
  private readonly studentsByName = new Map<string, Set<Student>>();
  private readonly studentsByHash = new Map<string, Set<Student>>();

  constructor(private readonly clubId: string) {}

  /** `studentHash` is another identity of `student`: the one that an earlier import recorded. */
  addStudent(student: Student, studentHash = hashStudent(this.clubId, student.details)): void {
    const { studentsByName, studentsByHash } = this;
    const nameKey = getNameKey(student.details.name);
    studentsByName.set(nameKey, (studentsByName.get(nameKey) ?? new Set<Student>()).add(student));
    studentsByHash.set(
      studentHash,
      (studentsByHash.get(studentHash) ?? new Set<Student>()).add(student),
    );
  }

  /** More than one result means that the row is ambiguous. */
  findStudents(row: ParsedRow, isInRowGroup: (student: Student) => boolean): Student[] {
    const exactMatches = [...(this.studentsByHash.get(hashStudent(this.clubId, row)) ?? [])];
    const exactMember = exactMatches.find(isInRowGroup);
    if (exactMember) return [exactMember];
    if (row.birthDate && exactMatches.length > 0) return exactMatches.slice(0, 1);

    // Without a birth date on one side, the group or else the phone tells same-named students apart.
    const nameMatches = [...(this.studentsByName.get(getNameKey(row.name)) ?? [])];
    const candidates = [
      ...new Set([
        ...exactMatches,
        ...nameMatches.filter(({ details }) => areCompatible(details.birthDate, row.birthDate)),
      ]),
    ];
    const member = candidates.find(isInRowGroup);
    return member
      ? [member]
      : candidates.filter(({ details }) => areCompatible(details.guardianPhone, row.guardianPhone));
  }
}
