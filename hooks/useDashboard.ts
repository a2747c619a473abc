import { keepPreviousData, useQueryClient } from '@tanstack/react-query';

import { mergeDeviceAttendance } from '@/api/dashboardCache';
import type { Dashboard } from '@/api/generated/api.schemas';
import { useListAttendanceSheets } from '@/api/generated/attendance';
import { getGetDashboardQueryKey, useGetDashboard } from '@/api/generated/schedule';
import { useSelectedClub } from '@/context/selectedClub';
import { getDateInZone } from '@/utils/dates';

import { useAttendanceQueue } from './useAttendanceQueue';
import { useNow } from './useNow';
import type { QueryResult } from './useQueryState';

interface DashboardState {
  query: QueryResult<Dashboard>;
  switchClub: (clubId: string) => void;
}

/** Returns the selected club's dashboard, completed with the prefetched sheets and waiting marks. */
export function useDashboard(): DashboardState {
  const queryClient = useQueryClient();
  const { isLoaded, clubId, selectClub } = useSelectedClub();
  const { data, dataUpdatedAt, error, fetchStatus, isPlaceholderData, refetch } = useGetDashboard(
    { clubId },
    { query: { enabled: isLoaded, placeholderData: keepPreviousData } },
  );
  const { data: sheetList, refetch: refetchSheets } = useListAttendanceSheets({
    query: { enabled: false },
  });
  const { pendingMarks } = useAttendanceQueue();
  const now = useNow();

  function mergeDashboard(dashboard: Dashboard): Dashboard {
    if (!dashboard.overview || !sheetList || isPlaceholderData) return dashboard;
    const { timeZone } = dashboard.overview.club;
    const overview = mergeDeviceAttendance(
      dashboard.overview,
      { sheetList, pendingMarks },
      { fetchDate: getDateInZone(dataUpdatedAt, timeZone), today: getDateInZone(now, timeZone) },
    );
    return { ...dashboard, overview };
  }

  function switchClub(nextClubId: string): void {
    // The default club was fetched without its id. The copy lets the coach return to it offline.
    if (!clubId && data?.overview) {
      const queryKey = getGetDashboardQueryKey({ clubId: data.overview.club.id });
      queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
    }
    selectClub(nextClubId);
  }

  return {
    query: {
      data: data && mergeDashboard(data),
      dataUpdatedAt,
      error,
      fetchStatus,
      isPlaceholderData,
      refetch: () => Promise.all([refetch(), refetchSheets()]),
    },
    switchClub,
  };
}
