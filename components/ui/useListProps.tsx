import type { ReactElement, ReactNode } from 'react';
import { Keyboard, RefreshControl, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { SPACING, type SpacingToken } from '@/constants/theme';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import type { QueryResult } from '@/hooks/useQueryState';
import { useScreenScroll } from '@/hooks/useScreenScroll';

import { KeyboardSpacer } from './KeyboardSpacer';
import { NextPageIndicator } from './NextPageIndicator';
import { QueryContent } from './QueryContent';
import { Stack } from './Stack';

export interface ListOptions<TData> {
  /** The next page of an infinite query is fetched automatically. */
  query: QueryResult<TData>;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the items and stays mounted in every state, so a search input keeps its focus. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** The space between items. */
  gap?: SpacingToken;
  /** Runs on pull-to-refresh in addition to `query.refetch`. */
  onRefresh?: () => unknown;
}

interface SharedListProps extends ScrollViewProps {
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  initialNumToRender: number;
}

/** Returns the props that `ListContent` and `SectionListContent` pass to their virtualized list. */
export function useListProps<TData>({
  query,
  skeleton,
  emptyState,
  listHeader,
  listFooter,
  gap = 'sm',
  onRefresh,
}: ListOptions<TData>): SharedListProps {
  const { contentContainerStyle, ...scrollProps } = useScreenScroll();
  const refreshProps = useQueryRefresh(query, onRefresh);

  function handleEndReached(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return {
    ...scrollProps,
    contentContainerStyle: [contentContainerStyle, { gap: SPACING[gap] }],
    refreshControl: <RefreshControl {...refreshProps} />,
    onScrollBeginDrag: () => Keyboard.dismiss(),
    ListHeaderComponent: listHeader ? <Stack gap="sm">{listHeader}</Stack> : null,
    ListEmptyComponent: (
      <View style={styles.empty}>
        <QueryContent query={query} skeleton={skeleton} compact={false}>
          {() => emptyState}
        </QueryContent>
      </View>
    ),
    ListFooterComponent: (
      <Stack>
        <NextPageIndicator query={query} />
        {listFooter}
        <KeyboardSpacer />
      </Stack>
    ),
    onEndReached: handleEndReached,
    onEndReachedThreshold: 1,
    initialNumToRender: 15,
  };
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
