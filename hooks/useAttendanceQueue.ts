import { useStore } from 'zustand';

import { type AttendanceQueue, attendanceQueueStore, EMPTY_QUEUE } from '@/context/attendanceQueue';
import { useUserId } from '@/context/auth';

/** Returns the signed-in account's waiting and rejected marks. */
export function useAttendanceQueue(): AttendanceQueue {
  const userId = useUserId();
  return useStore(attendanceQueueStore, (queues) => (userId && queues[userId]) || EMPTY_QUEUE);
}
