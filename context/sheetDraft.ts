import { createStore, type StoreApi } from 'zustand';

import type { AttendanceMark, AttendanceSheet, SheetStudent } from '@/api/generated/api.schemas';

import type { PendingMark } from './attendanceQueue';

/** The coach's unsaved choices on one sheet, by membership id. */
export type SheetDraft = Record<string, AttendanceMark | undefined>;

/** Each row subscribes to its own entry, so a toggle re-renders one row and not the list. */
export type SheetDraftStore = StoreApi<SheetDraft>;

export function createSheetDraftStore(): SheetDraftStore {
  return createStore<SheetDraft>(() => ({}));
}

/** An absence notice preselects `excused` for a student who has no mark. */
export function getSelectedMark(
  student: SheetStudent,
  draft: SheetDraft,
): AttendanceMark | undefined {
  const preselectedMark = student.absenceReason === undefined ? undefined : 'excused';
  return draft[student.membershipId] ?? student.mark ?? preselectedMark;
}

export function selectMark(
  store: SheetDraftStore,
  student: SheetStudent,
  mark: AttendanceMark,
): void {
  store.setState({ [student.membershipId]: mark === student.mark ? undefined : mark });
}

export function markRemainingPresent(store: SheetDraftStore, students: SheetStudent[]): void {
  const unmarkedStudents = students.filter(
    (student) => !getSelectedMark(student, store.getState()),
  );
  store.setState(
    Object.fromEntries(
      unmarkedStudents.map(({ membershipId }) => [membershipId, 'present' as const]),
    ),
  );
}

/** Returns the selections that differ from the saved marks. */
export function listChangedMarks(
  { session, items }: AttendanceSheet,
  draft: SheetDraft,
): Omit<PendingMark, 'markedAt'>[] {
  const { id: sessionId, groupName, startsAt, timeZone } = session;
  return items.flatMap((student) => {
    const { membershipId, participantName } = student;
    const mark = getSelectedMark(student, draft);
    if (!mark || mark === student.mark) return [];
    return [{ sessionId, membershipId, mark, participantName, groupName, startsAt, timeZone }];
  });
}
