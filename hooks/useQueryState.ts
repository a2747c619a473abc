import type { FetchStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/api/errors';

import { useIsOnline } from './useIsOnline';

/** The subset of a `useQuery` or `useInfiniteQuery` result that the screen components read. */
export interface QueryResult<TData> {
  data: TData | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
  isPlaceholderData?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

type QueryState<TData> =
  | { status: 'loading' }
  | { status: 'error'; message: string; isOffline: boolean }
  | { status: 'success'; data: TData; isOffline: boolean; refetchErrorMessage?: string };

/** After these responses cached data is hidden: access was revoked or the resource was deleted. */
const INACCESSIBLE_STATUSES = [403, 404];

/** Reduces `query` and the connectivity to the state that a screen displays. */
export function useQueryState<TData>(query: QueryResult<TData>): QueryState<TData> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, fetchStatus, isPlaceholderData } = query;

  const apiError = error instanceof ApiError ? error : undefined;
  const isUnreachable = apiError !== undefined && apiError.kind !== 'response';
  const isOffline = !isOnline || fetchStatus === 'paused' || isUnreachable;
  const isInaccessible = INACCESSIBLE_STATUSES.some((status) => status === apiError?.status);
  // Placeholder data belongs to another query key, so it is not a cached result of this one.
  const isPausedPlaceholder = isPlaceholderData && fetchStatus === 'paused';

  if (data !== undefined && !isInaccessible && !isPausedPlaceholder) {
    const refetchErrorMessage = error && !isOffline ? getErrorMessage(error) : undefined;
    return {
      status: 'success',
      data,
      isOffline: isOffline && !isPlaceholderData,
      refetchErrorMessage,
    };
  }
  if (fetchStatus === 'fetching') return { status: 'loading' };
  if (error) return { status: 'error', message: getErrorMessage(error), isOffline };
  if (isOffline) return { status: 'error', message: t('common.errors.offline'), isOffline };
  return { status: 'loading' };
}
