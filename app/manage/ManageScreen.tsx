import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMarksBanner } from '@/components/attendance/PendingMarksBanner';
import { ClubOverview } from '@/components/manage/ClubOverview';
import { ClubOverviewSkeleton } from '@/components/manage/ClubOverviewSkeleton';
import { ClubSwitcherSheet } from '@/components/manage/ClubSwitcherSheet';
import { InboxButton } from '@/components/notifications/InboxButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useDashboard } from '@/hooks/useDashboard';
import { useQueryState } from '@/hooks/useQueryState';

import type { TabScreenProps } from '../navigation/types';

export function ManageScreen({ navigation }: TabScreenProps<'Manage'>): ReactElement {
  const { t } = useTranslation();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const { query, switchClub } = useDashboard();
  const state = useQueryState(query);
  const isOffline = state.status !== 'loading' && state.isOffline;
  const clubName = query.data?.overview?.club.name;

  return (
    <>
      <Screen
        header={
          <Header
            title={t('common.tabs.manage')}
            subtitle={clubName ?? t('manage.firstRun.subtitle')}
            onSubtitlePress={clubName ? () => setIsSwitcherVisible(true) : undefined}
            watermarkText={t('manage.watermark')}
            actions={<InboxButton />}
          />
        }
        query={query}
        skeleton={<ClubOverviewSkeleton />}
        topContent={<PendingMarksBanner showSheetsLink={isOffline} />}
      >
        {({ overview }) =>
          overview ? (
            <ClubOverview overview={overview} />
          ) : (
            <EmptyState
              icon="whistle-outline"
              title={t('manage.firstRun.title')}
              message={t('manage.firstRun.message')}
              action={{
                label: t('manage.createClub'),
                onPress: () => navigation.navigate('ClubEditor', {}),
              }}
              secondaryAction={{
                label: t('manage.firstRun.invitation'),
                onPress: () => navigation.navigate('Invitation', {}),
              }}
            />
          )
        }
      </Screen>
      {query.data && (
        <ClubSwitcherSheet
          visible={isSwitcherVisible}
          dashboard={query.data}
          onSelectClub={switchClub}
          onDismiss={() => setIsSwitcherVisible(false)}
        />
      )}
    </>
  );
}
