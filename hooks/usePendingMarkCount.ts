import { useAttendanceQueue } from '@/hooks/useAttendanceQueue';

/** Returns how many of the signed-in account's attendance marks are waiting to be sent. */
export function usePendingMarkCount(): number {
  return useAttendanceQueue().pendingMarks.length;
}
