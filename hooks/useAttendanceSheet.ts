import { applyMarksToSheet } from '@/api/attendanceCache';
import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { useGetAttendanceSheet } from '@/api/generated/attendance';

import { useAttendanceQueue } from './useAttendanceQueue';
import { usePrefetchedSheet } from './usePrefetchedSheet';
import type { QueryResult } from './useQueryState';

/** Returns the newer of the fetched and the prefetched sheet, with the waiting marks applied. */
export function useAttendanceSheet(sessionId: string): QueryResult<AttendanceSheet> {
  const sheetQuery = useGetAttendanceSheet(sessionId);
  const prefetchQuery = usePrefetchedSheet(sessionId);
  const { pendingMarks } = useAttendanceQueue();

  const isPrefetchNewer =
    prefetchQuery.data && prefetchQuery.dataUpdatedAt > sheetQuery.dataUpdatedAt;
  const { data, dataUpdatedAt } = isPrefetchNewer ? prefetchQuery : sheetQuery;

  return {
    data: data && applyMarksToSheet(data, pendingMarks),
    dataUpdatedAt,
    error: sheetQuery.error,
    fetchStatus: sheetQuery.fetchStatus,
    refetch: sheetQuery.refetch,
  };
}
