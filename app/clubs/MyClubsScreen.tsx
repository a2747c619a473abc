import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMyClubs } from '@/api/generated/clubs';
import { MyClubCard } from '@/components/clubs/MyClubCard';
import { ClubListingSkeleton } from '@/components/discover/ClubListingSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';

import type { ScreenProps } from '../navigation/types';

export function MyClubsScreen({ navigation }: ScreenProps<'MyClubs'>): ReactElement {
  const { t } = useTranslation();
  const query = useListMyClubs();
  const createAction = {
    label: t('clubs.myClubs.create'),
    onPress: () => navigation.navigate('ClubEditor', {}),
  };

  return (
    <ListScreen
      header={
        <Header
          title={t('clubs.myClubs.title')}
          subtitle={t('clubs.myClubs.subtitle')}
          watermarkText={t('clubs.watermark')}
        />
      }
      query={query}
      skeleton={<ClubListingSkeleton rowCount={2} />}
      emptyState={
        <EmptyState
          icon="whistle-outline"
          title={t('clubs.myClubs.emptyTitle')}
          message={t('clubs.myClubs.emptyMessage')}
          action={createAction}
        />
      }
      footer={Boolean(query.data?.items.length) && <Button icon="plus" {...createAction} />}
      getItems={(data) => data.items}
      keyExtractor={(club) => club.id}
      renderItem={(club) => (
        <MyClubCard
          club={club}
          onPress={() => navigation.navigate('ClubEditor', { clubId: club.id })}
        />
      )}
    />
  );
}
