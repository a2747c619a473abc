import { extractSheet } from '@/api/attendanceCache';
import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { useListAttendanceSheets } from '@/api/generated/attendance';

import type { QueryResult } from './useQueryState';

/** Reads one sheet from the prefetched list without a request. */
export function usePrefetchedSheet(
  sessionId: string,
): Pick<QueryResult<AttendanceSheet>, 'data' | 'dataUpdatedAt'> {
  return useListAttendanceSheets({
    query: { enabled: false, select: (list) => extractSheet(list, sessionId) },
  });
}
