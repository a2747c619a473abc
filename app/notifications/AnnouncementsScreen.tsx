import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getListAnnouncementsQueryKey, listAnnouncements } from '@/api/generated/announcements';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import type { ScreenProps } from '../navigation/types';

export function AnnouncementsScreen({
  navigation,
  route,
}: ScreenProps<'Announcements'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const { query } = usePagedQuery({
    queryKey: getListAnnouncementsQueryKey({ clubId }),
    fetchPage: (cursor, signal) => listAnnouncements({ clubId, cursor }, undefined, signal),
  });
  const canPost = clubId !== undefined && query.data?.canPost;

  return (
    <ListScreen
      header={
        <Header
          title={t('notifications.announcements.title')}
          subtitle={t('notifications.announcements.subtitle')}
          watermarkText={t('notifications.announcements.watermark')}
        />
      }
      query={query}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon="bullhorn-outline"
          title={t('notifications.announcements.emptyTitle')}
          message={
            canPost
              ? t('notifications.announcements.emptyCoachMessage')
              : t('notifications.announcements.emptyFamilyMessage')
          }
        />
      }
      gap="md"
      getItems={(page) => page.items}
      keyExtractor={(announcement) => announcement.id}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      footer={
        canPost && (
          <Button
            variant="primary"
            icon="plus"
            label={t('notifications.announcements.create')}
            onPress={() => navigation.navigate('NewAnnouncement', { clubId })}
          />
        )
      }
    />
  );
}
