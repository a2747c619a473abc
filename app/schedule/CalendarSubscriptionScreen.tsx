import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteCalendarSubscription,
  useGetCalendarSubscription,
  useResetCalendarSubscription,
} from '@/api/generated/calendar';
import { createToastOptions } from '@/api/mutationToasts';
import { CalendarLink } from '@/components/schedule/CalendarLink';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/hooks/useConfirm';

export function CalendarSubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useGetCalendarSubscription();
  const mutations = {
    reset: useResetCalendarSubscription(createToastOptions(t('schedule.calendar.resetToast'))),
    disable: useDeleteCalendarSubscription(createToastOptions(t('common.saved'))),
  };
  const isPending = mutations.reset.isPending || mutations.disable.isPending;

  async function revokeLink(action: keyof typeof mutations): Promise<void> {
    const title = t(`schedule.calendar.${action}`);
    const message = t(`schedule.calendar.${action}Consequence`);
    if (await confirm({ title, message, confirmLabel: title, destructive: true }))
      mutations[action].mutate();
  }

  return (
    <Screen
      header={
        <Header
          title={t('schedule.calendar.title')}
          subtitle={t('schedule.calendar.subtitle')}
          watermarkText={t('schedule.calendar.watermark')}
        />
      }
      footer={
        query.data?.url === null && (
          <Button
            variant="primary"
            label={t('schedule.calendar.create')}
            busy={isPending || query.isFetching}
            onPress={() => mutations.reset.mutate()}
          />
        )
      }
      query={query}
      skeleton={<CardsSkeleton count={2} />}
    >
      {({ url }) =>
        url ? (
          <>
            <CalendarLink url={url} />
            <Row
              icon="refresh"
              title={t('schedule.calendar.reset')}
              disabled={isPending}
              onPress={() => void revokeLink('reset')}
            />
            <Row
              icon="link-off"
              titleTone="error"
              title={t('schedule.calendar.disable')}
              disabled={isPending}
              onPress={() => void revokeLink('disable')}
            />
          </>
        ) : (
          <EmptyState
            icon="calendar-sync-outline"
            title={t('schedule.calendar.emptyTitle')}
            message={t('schedule.calendar.description')}
          />
        )
      }
    </Screen>
  );
}
