import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListHolidays } from '@/api/generated/schedule';
import { HolidayRow } from '@/components/schedule/HolidayRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';

import type { ScreenProps } from '../navigation/types';

export function HolidaysScreen({ route, navigation }: ScreenProps<'Holidays'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useListHolidays(clubId);

  return (
    <ListScreen
      header={
        <Header
          title={t('schedule.holidays.title')}
          subtitle={t('schedule.holidays.subtitle')}
          watermarkText={t('schedule.holidays.watermark')}
        />
      }
      footer={
        query.data && (
          <Button
            variant="primary"
            label={t('schedule.holidays.add')}
            onPress={() => navigation.navigate('AddHoliday', { clubId })}
          />
        )
      }
      query={query}
      skeleton={<RowsSkeleton count={2} />}
      emptyState={
        <EmptyState
          icon="beach"
          title={t('schedule.holidays.emptyTitle')}
          message={t('schedule.holidays.emptyMessage')}
        />
      }
      getItems={(holidays) => holidays.items}
      keyExtractor={(holiday) => holiday.id}
      renderItem={(holiday) => <HolidayRow holiday={holiday} />}
    />
  );
}
