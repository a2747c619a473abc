import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClubSchedule } from '@/api/generated/schedule';
import { CalendarSubscriptionRow } from '@/components/schedule/CalendarSubscriptionRow';
import { ClubEntryCard } from '@/components/schedule/ClubEntryCard';
import { ALL_GROUPS, useGroupFilterOptions } from '@/components/schedule/useGroupFilterOptions';
import { WeekScheduleList } from '@/components/schedule/WeekScheduleList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Stack } from '@/components/ui/Stack';
import { useNow } from '@/hooks/useNow';
import { addDays, DEFAULT_TIME_ZONE, getDateInZone, getWeekStart } from '@/utils/dates';
import { getWeekRange } from '@/utils/schedule';

import type { ScreenProps } from '../navigation/types';

export function ClubScheduleScreen({
  route,
  navigation,
}: ScreenProps<'ClubSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { clubId, groupId } = route.params;
  const now = useNow();
  const selectedDate = route.params.date ?? getDateInZone(now);
  const query = useGetClubSchedule(clubId, getWeekRange(selectedDate), {
    query: { placeholderData: keepPreviousData },
  });
  const timeZone = query.data?.timeZone ?? DEFAULT_TIME_ZONE;
  const groups = query.data?.groups ?? [];
  const groupOptions = useGroupFilterOptions(groups);

  function selectDate(date: string): void {
    navigation.setParams({ date });
  }

  return (
    <ScreenFrame
      header={
        <Header
          title={t('schedule.title')}
          subtitle={query.data?.clubName}
          watermarkText={t('schedule.watermark')}
          actions={
            <>
              <IconButton
                variant="header"
                icon="beach"
                label={t('schedule.holidays.title')}
                onPress={() => navigation.navigate('Holidays', { clubId })}
              />
              <IconButton
                variant="header"
                icon="plus"
                label={t('schedule.session.addTitle')}
                onPress={() =>
                  navigation.navigate('AddSession', { clubId, groupId, date: selectedDate })
                }
              />
            </>
          }
        />
      }
    >
      <WeekScheduleList
        query={query}
        timeZone={timeZone}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        listHeader={
          (groups.length > 1 || groupId !== undefined) && (
            <ChoiceChips
              label={t('schedule.group')}
              options={groupOptions}
              value={groupId ?? ALL_GROUPS}
              onChange={(value) =>
                navigation.setParams({ groupId: value === ALL_GROUPS ? undefined : value })
              }
            />
          )
        }
        listFooter={
          <Stack gap="sm">
            <Row
              icon="beach"
              title={t('schedule.holidays.add')}
              subtitle={t('schedule.holidays.subtitle')}
              onPress={() => navigation.navigate('AddHoliday', { clubId })}
            />
            <CalendarSubscriptionRow />
          </Stack>
        }
        emptyAction={{
          label: t('schedule.nextWeek'),
          onPress: () => selectDate(addDays(getWeekStart(selectedDate), 7)),
        }}
        getItems={({ items }) =>
          items.filter(
            (entry) => !groupId || (entry.entryType === 'session' && entry.groupId === groupId),
          )
        }
        keyExtractor={(entry) => entry.id}
        renderItem={(entry) => <ClubEntryCard entry={entry} timeZone={timeZone} />}
      />
    </ScreenFrame>
  );
}
