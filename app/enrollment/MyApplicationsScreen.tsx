import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getListMyApplicationsQueryKey, listMyApplications } from '@/api/generated/applications';
import { FamilyApplicationCard } from '@/components/enrollment/FamilyApplicationCard';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import type { ScreenProps } from '../navigation/types';

export function MyApplicationsScreen({ navigation }: ScreenProps<'MyApplications'>): ReactElement {
  const { t } = useTranslation();
  const { query } = usePagedQuery({
    queryKey: getListMyApplicationsQueryKey(),
    fetchPage: (cursor, signal) => listMyApplications({ cursor }, undefined, signal),
  });

  return (
    <ListScreen
      header={
        <Header
          title={t('enrollment.mine.title')}
          subtitle={t('enrollment.mine.subtitle')}
          watermarkText={t('enrollment.apply.watermark')}
        />
      }
      query={query}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon="file-send-outline"
          title={t('enrollment.mine.emptyTitle')}
          message={t('enrollment.mine.emptyMessage')}
          action={{
            label: t('common.findClub'),
            onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
          }}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(application) => application.id}
      renderItem={(application) => <FamilyApplicationCard application={application} />}
    />
  );
}
