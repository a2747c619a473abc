import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  AttendanceMark,
  AttendanceSheet,
  AttendanceSheetList,
  MarkInput,
} from './generated/api.schemas';
import {
  getGetAttendanceSheetQueryKey,
  getListAttendanceSheetsQueryKey,
} from './generated/attendance';

export function getMarkKey(mark: Pick<MarkInput, 'sessionId' | 'membershipId'>): string {
  return `${mark.sessionId}:${mark.membershipId}`;
}

function indexMarks(marks: MarkInput[]): Map<string, AttendanceMark> {
  return new Map(marks.map((input) => [getMarkKey(input), input.mark]));
}

/** Returns one sheet of the prefetched list, or undefined when the list lacks `sessionId`. */
export function extractSheet(
  { items, students }: AttendanceSheetList,
  sessionId: string,
): AttendanceSheet | undefined {
  const compactSheet = items.find(({ session }) => session.id === sessionId);
  if (!compactSheet) return undefined;
  return {
    session: compactSheet.session,
    items: compactSheet.entries.flatMap(({ studentIndex, ...entry }) => {
      const student = students[studentIndex];
      return student ? [{ ...student, ...entry }] : [];
    }),
  };
}

export function applyMarksToSheet(sheet: AttendanceSheet, marks: MarkInput[]): AttendanceSheet {
  const marksByKey = indexMarks(marks);
  const items = sheet.items.map((student) => {
    const mark = marksByKey.get(getMarkKey({ ...student, sessionId: sheet.session.id }));
    return mark ? { ...student, mark } : student;
  });
  return { ...sheet, items };
}

function applyMarksToList(list: AttendanceSheetList, marks: MarkInput[]): AttendanceSheetList {
  const marksByKey = indexMarks(marks);
  const items = list.items.map(({ session, entries }) => ({
    session,
    entries: entries.map((entry) => {
      const membershipId = list.students[entry.studentIndex]?.membershipId;
      const mark =
        membershipId && marksByKey.get(getMarkKey({ sessionId: session.id, membershipId }));
      return mark ? { ...entry, mark } : entry;
    }),
  }));
  return { ...list, items };
}

/** Keeps `dataUpdatedAt`, because the rest of the data is as old as before. */
function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data), { updatedAt });
}

/** Writes uploaded marks to the cached sheets, so that they stay visible if the refetch fails. */
export function cacheUploadedMarks(queryClient: QueryClient, marks: MarkInput[]): void {
  updateCachedData<AttendanceSheetList>(queryClient, getListAttendanceSheetsQueryKey(), (list) =>
    applyMarksToList(list, marks),
  );
  for (const sessionId of new Set(marks.map((mark) => mark.sessionId))) {
    updateCachedData<AttendanceSheet>(
      queryClient,
      getGetAttendanceSheetQueryKey(sessionId),
      (sheet) => applyMarksToSheet(sheet, marks),
    );
  }
}
