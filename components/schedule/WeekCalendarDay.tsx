import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { getWeekday } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface WeekCalendarDayProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isMarked: boolean;
  onPress: () => void;
}

export function WeekCalendarDay({
  date,
  isSelected,
  isToday,
  isMarked,
  onPress,
}: WeekCalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatWeekdayDate, formatWeekdayShort } = useFormatters();
  const unselectedTone = isToday ? 'primary' : 'default';
  const dotColor = isSelected ? colors.onPrimary : colors.primaryText;

  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(formatWeekdayDate(date), isMarked && t('schedule.hasClasses'))}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text variant="caption" tone={isSelected ? 'onPrimary' : 'secondary'} numberOfLines={1}>
        {formatWeekdayShort(getWeekday(date))}
      </Text>
      <Text variant="button" tone={isSelected ? 'onPrimary' : unselectedTone}>
        {Number(date.slice(-2))}
      </Text>
      <View style={[styles.dot, isMarked && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.control },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
