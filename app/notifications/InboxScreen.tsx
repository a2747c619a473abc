import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxEntry, InboxPage } from '@/api/generated/api.schemas';
import {
  getListNotificationsQueryKey,
  listNotifications,
  useGetUnreadCount,
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
} from '@/api/generated/notifications';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { InboxEntryCard } from '@/components/notifications/InboxEntryCard';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import type { ListSection } from '@/components/ui/SectionListContent';
import { SectionListScreen } from '@/components/ui/SectionListScreen';
import { Stack } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getDateInZone } from '@/utils/dates';

import { openNotificationTarget } from './openNotificationTarget';
import type { ScreenProps } from '../navigation/types';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { query } = usePagedQuery({
    queryKey: getListNotificationsQueryKey(),
    fetchPage: (cursor, signal) => listNotifications({ cursor }, undefined, signal),
  });
  const countQuery = useGetUnreadCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead(FAILURE_TOAST_OPTIONS);
  const unreadCount = countQuery.data?.unreadCount ?? 0;
  const unreadCountText =
    unreadCount > 0
      ? t('notifications.inbox.unreadCount', { count: unreadCount })
      : t('notifications.inbox.allRead');

  function groupEntriesByDay({ items }: InboxPage): ListSection<InboxEntry>[] {
    const entriesByDate = new Map<string, InboxEntry[]>();
    for (const entry of items) {
      const date = getDateInZone(entry.createdAt);
      entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
    }
    return Array.from(entriesByDate, ([date, data]) => ({
      key: date,
      title: formatRelativeDay(date),
      data,
    }));
  }

  function openEntry(entry: InboxEntry): void {
    if (!entry.isRead) markRead.mutate({ id: entry.id });
    openNotificationTarget(entry);
  }

  const settingsAction = {
    label: t('notifications.inbox.openSettings'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <SectionListScreen
      header={
        <Header
          title={t('notifications.title')}
          subtitle={countQuery.data && unreadCountText}
          watermarkText={t('notifications.inbox.watermark')}
          actions={
            <>
              {unreadCount > 0 && (
                <IconButton
                  variant="header"
                  icon="check-all"
                  label={t('notifications.inbox.markAllRead')}
                  disabled={markAllRead.isPending}
                  onPress={() => markAllRead.mutate()}
                />
              )}
              <IconButton variant="header" icon="cog-outline" {...settingsAction} />
            </>
          }
        />
      }
      query={query}
      onRefresh={countQuery.refetch}
      skeleton={<RowsSkeleton />}
      listHeader={
        <Stack gap="sm">
          <PermissionBanner />
          <Row
            icon="bullhorn-outline"
            title={t('notifications.announcements.title')}
            onPress={() => navigation.navigate('Announcements', {})}
          />
        </Stack>
      }
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
          action={settingsAction}
        />
      }
      getSections={groupEntriesByDay}
      keyExtractor={(entry) => entry.id}
      renderItem={(entry) => <InboxEntryCard entry={entry} onPress={() => openEntry(entry)} />}
    />
  );
}
