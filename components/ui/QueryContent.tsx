import type { ReactNode } from 'react';

import { type QueryResult, useQueryState } from '@/hooks/useQueryState';

import { ErrorState } from './ErrorState';

export interface QueryContentProps<TData> {
  query: QueryResult<TData>;
  skeleton: ReactNode;
  children: (data: TData) => ReactNode;
}

/**
 * Renders the skeleton, the error with Retry, or the data of `query`. The error is `compact`
 * by default, which suits a section inside a screen.
 */
export function QueryContent<TData>({
  query,
  skeleton,
  compact = true,
  children,
}: QueryContentProps<TData> & { compact?: boolean }): ReactNode {
  const state = useQueryState(query);

  if (state.status === 'loading') return skeleton;
  if (state.status === 'success') return children(state.data);

  return (
    <ErrorState
      message={state.message}
      isOffline={state.isOffline}
      compact={compact}
      onRetry={() => void query.refetch()}
    />
  );
}
