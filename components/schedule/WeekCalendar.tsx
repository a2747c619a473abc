import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { addDays, getWeekDates, getWeekStart } from '@/utils/dates';
import { getWeekRange } from '@/utils/schedule';

import { WeekCalendarDay } from './WeekCalendarDay';

interface WeekCalendarProps {
  selectedDate: string;
  today: string;
  /** The dates that get a dot. */
  markedDates: readonly string[];
  onSelectDate: (date: string) => void;
}

export function WeekCalendar({
  selectedDate,
  today,
  markedDates,
  onSelectDate,
}: WeekCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { startDate, endDate } = getWeekRange(selectedDate);
  const currentWeekStart = getWeekStart(today);

  function selectWeek(weekOffset: number): void {
    const weekStart = addDays(startDate, weekOffset * 7);
    onSelectDate(weekStart === currentWeekStart ? today : weekStart);
  }

  return (
    <Card style={styles.card}>
      <Inline gap="none">
        <IconButton
          icon="chevron-left"
          label={t('schedule.previousWeek')}
          onPress={() => selectWeek(-1)}
        />
        <Stack fill>
          <Text variant="button" align="center">
            {formatDateRange(startDate, endDate)}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('schedule.nextWeek')}
          onPress={() => selectWeek(1)}
        />
      </Inline>
      <Inline role="radiogroup" gap="none">
        {getWeekDates(selectedDate).map((date) => (
          <WeekCalendarDay
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            isMarked={markedDates.includes(date)}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Inline>
      {startDate !== currentWeekStart && (
        <LinkButton
          label={t('schedule.backToToday')}
          onPress={() => onSelectDate(today)}
          style={styles.todayLink}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  todayLink: { alignSelf: 'center' },
});
