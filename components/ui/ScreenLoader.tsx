import type { ReactNode } from 'react';

import { useQueryState } from '@/hooks/useQueryState';

import type { QueryContentProps } from './QueryContent';
import { Screen } from './Screen';
import { ScreenQueryContext } from './screenQueryContext';

interface ScreenLoaderProps<TData> extends QueryContentProps<TData> {
  /** Displayed with the skeleton and with the error. */
  header: ReactNode;
}

/** Loads `query` before rendering a whole screen, such as a form whose default values it holds. */
export function ScreenLoader<TData>({
  header,
  query,
  skeleton,
  children,
}: ScreenLoaderProps<TData>): ReactNode {
  const state = useQueryState(query);
  if (state.status === 'success') {
    return <ScreenQueryContext value={query}>{children(state.data)}</ScreenQueryContext>;
  }

  return (
    <Screen header={header} query={query} skeleton={skeleton}>
      {() => null}
    </Screen>
  );
}
