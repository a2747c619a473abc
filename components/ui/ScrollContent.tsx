import type { ReactElement, ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/theme';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { useScreenScroll } from '@/hooks/useScreenScroll';

import { QueryBanner } from './QueryBanner';
import { QueryContent, type QueryContentProps } from './QueryContent';

interface StaticContentProps {
  query?: undefined;
  skeleton?: undefined;
  children: ReactNode;
}

export type ScrollContentProps<TData> = (QueryContentProps<TData> | StaticContentProps) & {
  /** Runs on pull-to-refresh in addition to `query.refetch`, e.g. to refetch secondary queries. */
  onRefresh?: () => unknown;
  /** Rendered above the skeleton, the error and the data of `query` alike. */
  topContent?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The scrolling body of a `ScreenFrame`. With `query` it provides every loading state. */
export function ScrollContent<TData>(props: ScrollContentProps<TData>): ReactElement {
  const { query, onRefresh, topContent, contentStyle } = props;
  const { contentContainerStyle, ...scrollProps } = useScreenScroll();
  const refreshProps = useQueryRefresh(query, onRefresh);

  return (
    <>
      {query && <QueryBanner query={query} />}
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[contentContainerStyle, styles.content, contentStyle]}
        refreshControl={query || onRefresh ? <RefreshControl {...refreshProps} /> : undefined}
      >
        {topContent}
        {props.query ? (
          <QueryContent query={props.query} skeleton={props.skeleton} compact={false}>
            {props.children}
          </QueryContent>
        ) : (
          props.children
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
