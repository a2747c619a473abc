import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceRecord } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import {
  addDays,
  getMonthEnd,
  getMonthStart,
  getToday,
  getWeekDates,
  getWeekStart,
  WEEKDAYS,
} from '@/utils/dates';

import { MARK_APPEARANCES, MARKS } from './markAppearance';

interface AttendanceCalendarProps {
  monthStart: string;
  records: AttendanceRecord[];
}

function listWeekStarts(monthStart: string): string[] {
  const weekStarts = [];
  for (
    let date = getWeekStart(monthStart);
    date <= getMonthEnd(monthStart);
    date = addDays(date, 7)
  ) {
    weekStarts.push(date);
  }
  return weekStarts;
}

export function AttendanceCalendar({ monthStart, records }: AttendanceCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDayMonth, formatWeekdayShort } = useFormatters();

  function renderDay(date: string): ReactElement {
    const marks = MARKS.filter((mark) =>
      records.some((record) => record.date === date && record.mark === mark),
    );
    const [firstMark] = marks;
    const markNames = marks.map((mark) => t(`attendance.marks.${mark}`));
    const accessibilityProps = firstMark
      ? {
          accessible: true,
          role: 'img' as const,
          'aria-label': `${formatDayMonth(date)}: ${markNames.join(', ')}`,
        }
      : { 'aria-hidden': true };
    const colorStyle = {
      backgroundColor:
        colors[firstMark ? MARK_APPEARANCES[firstMark].containerFill : 'transparent'],
      borderColor: date === getToday() ? colors.primaryText : colors.transparent,
    };

    return (
      <Stack gap="none" align="center" style={[styles.day, colorStyle]} {...accessibilityProps}>
        <Text
          variant={firstMark ? 'captionBold' : 'caption'}
          tone={firstMark ? 'default' : 'secondary'}
        >
          {Number(date.slice(-2))}
        </Text>
        <Inline gap="none" justify="center" wrap>
          {marks.map((mark) => (
            <Icon
              key={mark}
              name={MARK_APPEARANCES[mark].icon}
              size={12}
              tone={MARK_APPEARANCES[mark].tone}
            />
          ))}
        </Inline>
      </Stack>
    );
  }

  return (
    <Card style={styles.card}>
      <Inline aria-hidden gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Stack key={weekday} fill>
            <Text variant="badge" tone="secondary" align="center" numberOfLines={1}>
              {formatWeekdayShort(weekday)}
            </Text>
          </Stack>
        ))}
      </Inline>
      {listWeekStarts(monthStart).map((weekStart) => (
        <Inline key={weekStart} gap="xs" align="stretch">
          {getWeekDates(weekStart).map((date) => (
            <Stack key={date} fill>
              {getMonthStart(date) === monthStart && renderDay(date)}
            </Stack>
          ))}
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 10 },
  day: {
    flexGrow: 1,
    minHeight: 38,
    paddingTop: SPACING.xxs,
    borderWidth: 1.5,
    borderRadius: RADIUS.chip,
  },
});
