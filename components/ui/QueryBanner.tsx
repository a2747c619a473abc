import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/constants/theme';
import { type QueryResult, useQueryState } from '@/hooks/useQueryState';

import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

interface QueryBannerProps {
  query: QueryResult<unknown>;
}

/** Marks the cached data of `query` as outdated: the device is offline or a refetch failed. */
export function QueryBanner({ query }: QueryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useQueryState(query);

  if (state.status !== 'success') return null;
  if (state.isOffline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (!state.refetchErrorMessage) return null;

  return (
    <Banner
      tone="warning"
      message={state.refetchErrorMessage}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, borderRadius: 0 },
});
