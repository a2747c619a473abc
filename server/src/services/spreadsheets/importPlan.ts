import { isEqual } from 'es-toolkit';

import { iterateInBatches } from './batches.js';
import type { IssueCode } from './cellParsers.js';
import type { Target } from './importTargets.js';
import { createIssue, type ParsedRow } from './rowParser.js';
import { areCompatible, createStudent, type Student, type StudentIndex } from './StudentIndex.js';
import type { ImportField, ImportGroup, ImportRow } from '../../schemas/imports.js';

type RowOutcome = Pick<ImportRow, 'status' | 'note'> & Pick<ParsedRow, 'issues'>;

/** A row that creates a membership. */
export interface Enrollment {
  row: ParsedRow;
  student: Student;
  target: Target;
}

export interface ImportPlan {
  rows: (ParsedRow & RowOutcome)[];
  /** The group names of the rows that are not in the club yet. */
  groups: ImportGroup[];
  enrollments: Enrollment[];
}

interface PlanState {
  fields: ImportField[];
  studentIndex: StudentIndex;
  enrollments: Enrollment[];
}

/** A row without a group or a target matches any stored membership of the student. */
function hasStoredMembership(student: Student, row: ParsedRow, target: Target | null): boolean {
  if (student.state === 'new') return false;
  if (target && student.groupIds.has(target.groupId)) return true;
  return row.groupKey ? student.groupKeys.has(row.groupKey) : !target;
}

function isRepetition(row: ParsedRow, earlierRow: ParsedRow): boolean {
  return (
    row.openingDebtMinor === earlierRow.openingDebtMinor &&
    isEqual(row.pass, earlierRow.pass) &&
    areCompatible(row.guardianPhone, earlierRow.guardianPhone)
  );
}

function addEnrollment(state: PlanState, enrollment: Enrollment): void {
  const { row, student, target } = enrollment;
  for (const key of ['birthDate', 'guardianName', 'guardianPhone', 'guardianEmail'] as const) {
    student.details[key] ??= row[key];
  }
  student.rowsByGroupId.set(target.groupId, row);
  state.studentIndex.addStudent(student);
  state.enrollments.push(enrollment);
  if (row.isPaused) return;
  target.memberCount += 1;
  target.isOverCapacity = target.capacity !== null && target.memberCount > target.capacity;
}

function planRow(state: PlanState, row: ParsedRow, target: Target | null): RowOutcome {
  function rejectRow(field: 'name' | 'group', code: IssueCode): RowOutcome {
    const issue = createIssue(
      state.fields,
      field,
      field === 'name' ? row.name : row.groupName,
      code,
    );
    return { status: 'faulty', note: null, issues: [...row.issues, issue] };
  }

  if (row.issues.length > 0) return { status: 'faulty', note: null, issues: row.issues };
  const [student, otherStudent] = state.studentIndex.findStudents(
    row,
    (candidate) =>
      hasStoredMembership(candidate, row, target) ||
      (target !== null && candidate.rowsByGroupId.has(target.groupId)),
  );
  if (otherStudent) return rejectRow('name', 'student_ambiguous');
  if (student && (student.state === 'former' || hasStoredMembership(student, row, target))) {
    // A stored student without a birth date matches one dated row, not every same-named one.
    student.details.birthDate ??= row.birthDate;
    return {
      status: 'existing',
      note: student.state === 'former' ? 'formerStudent' : null,
      issues: [],
    };
  }
  if (!target) return rejectRow('group', row.groupKey ? 'group_unknown' : 'group_missing');

  const earlierRow = student?.rowsByGroupId.get(target.groupId);
  if (earlierRow) {
    return isRepetition(row, earlierRow)
      ? { status: 'existing', note: 'repeatedRow', issues: [] }
      : rejectRow('name', 'row_conflict');
  }
  addEnrollment(state, { row, student: student ?? createStudent(row), target });
  return { status: 'new', note: student ? 'additionalGroup' : null, issues: [] };
}

/** Decides what each row does. Mutates `studentIndex` and the targets' member counts. */
export async function planImport(
  { fields, rows }: { fields: ImportField[]; rows: ParsedRow[] },
  studentIndex: StudentIndex,
  targetsByKey: Map<string, Target | null>,
): Promise<ImportPlan> {
  const state: PlanState = { fields, studentIndex, enrollments: [] };
  const groupsByKey = new Map<string, ImportGroup>();

  // Dated rows go first, so that an undated row is compared with every student of its name.
  const orderedRows = [
    ...rows.filter((row) => row.birthDate),
    ...rows.filter((row) => !row.birthDate),
  ];
  const plannedRows: ImportPlan['rows'] = [];
  for await (const row of iterateInBatches(orderedRows)) {
    const target = targetsByKey.get(row.groupKey) ?? null;
    const outcome = planRow(state, row, target);
    if (outcome.status !== 'existing') {
      const group = groupsByKey.get(row.groupKey) ?? {
        sourceName: row.groupName,
        rowCount: 0,
        target,
      };
      groupsByKey.set(row.groupKey, { ...group, rowCount: group.rowCount + 1 });
    }
    plannedRows.push({ ...row, ...outcome, groupName: target?.name ?? row.groupName });
  }

  return {
    rows: plannedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    groups: [...groupsByKey.values()],
    enrollments: state.enrollments,
  };
}
