import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { Inline } from '@/components/ui/Inline';
import { useFormatters } from '@/hooks/useFormatters';
import { WEEKDAYS } from '@/utils/dates';

import { type FilterControlProps, toggleFilterValue } from './clubFilters';

const WORKDAY_COUNT = 5;

/** When the week does not fit one line, Saturday and Sunday wrap together. */
export function WeekdayFilter({
  filters: { weekdays = [] },
  onChange,
}: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayShort, formatWeekdayLong } = useFormatters();
  const chips = WEEKDAYS.map((weekday) => (
    <Chip
      key={weekday}
      compact
      label={formatWeekdayShort(weekday)}
      aria-label={formatWeekdayLong(weekday)}
      selected={weekdays.includes(weekday)}
      onPress={() => onChange({ weekdays: toggleFilterValue(weekdays, weekday) })}
    />
  ));

  return (
    <FieldLayout label={t('discover.filters.weekdays')}>
      <Inline wrap gap="xs">
        {chips.slice(0, WORKDAY_COUNT)}
        <Inline gap="xs">{chips.slice(WORKDAY_COUNT)}</Inline>
      </Inline>
    </FieldLayout>
  );
}
