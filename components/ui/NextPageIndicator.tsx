import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { QueryResult } from '@/hooks/useQueryState';

import { LinkButton } from './LinkButton';

interface NextPageIndicatorProps {
  query: QueryResult<unknown>;
}

/** The end of a paged list: a spinner, or a button that loads the next page, also after a failure. */
export function NextPageIndicator({ query }: NextPageIndicatorProps): ReactElement | null {
  const { t } = useTranslation();

  if (!query.hasNextPage) return null;
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;

  return <LinkButton label={t('common.showMore')} onPress={() => void query.fetchNextPage?.()} />;
}

const styles = StyleSheet.create({
  spinner: { height: MIN_TOUCH_TARGET },
});
