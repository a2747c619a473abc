import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAppTheme } from './useAppTheme';
import type { QueryResult } from './useQueryState';

/** Returns `RefreshControl` props. The indicator follows the gesture, not background refetches. */
export function useQueryRefresh(
  query?: QueryResult<unknown>,
  onRefresh?: () => unknown,
): RefreshControlProps {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    const requests = Promise.allSettled([query?.refetch(), onRefresh?.()]);
    // A refetch that starts offline may stay paused until the device reconnects.
    if (onlineManager.isOnline()) await requests;
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing && query?.fetchStatus !== 'paused',
    onRefresh: () => void refreshData(),
    tintColor: colors.primaryText,
    colors: [colors.primaryText],
    progressBackgroundColor: colors.surface,
  };
}
