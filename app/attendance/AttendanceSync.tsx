import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useListAttendanceSheets } from '@/api/generated/attendance';
import { startAttendanceUploads } from '@/context/attendanceUpload';
import { useHasRole, useUserId } from '@/context/auth';

/** Keeps a coach's sheets prefetched, and sends the marks that are waiting on the device. */
export function AttendanceSync(): null {
  const userId = useUserId();
  const isCoach = useHasRole('coach');
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();

  useListAttendanceSheets({ query: { enabled: isCoach } });

  // An upload updates the cached sheets, so it waits until they have been read from storage.
  useEffect(() => {
    if (userId && !isRestoring) return startAttendanceUploads(userId, queryClient);
    return undefined;
  }, [userId, isRestoring, queryClient]);

  return null;
}
