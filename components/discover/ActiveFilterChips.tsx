import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceUnit } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { useActivityName } from '@/hooks/useActivityName';
import { useFormatters } from '@/hooks/useFormatters';
import { DEFAULT_CURRENCY, formatAmount, formatMoney } from '@/utils/money';

import {
  type ClubFilters,
  type FilterControlProps,
  NO_PRICE_FILTER,
  toggleFilterValue,
} from './clubFilters';

function formatPriceRange(
  t: TFunction,
  priceUnit: PriceUnit,
  { minPriceMinor = 0, maxPriceMinor }: ClubFilters,
): string {
  const unit = t(`discover.price.${priceUnit}`);
  if (maxPriceMinor !== undefined) {
    return `${formatAmount(minPriceMinor)}–${formatMoney(maxPriceMinor, DEFAULT_CURRENCY)} ${unit}`;
  }
  return minPriceMinor > 0
    ? `${t('discover.filters.minPrice')} ${formatMoney(minPriceMinor, DEFAULT_CURRENCY)} ${unit}`
    : t(`discover.filters.${priceUnit}`);
}

/** A removable chip for each active filter that has no permanent chip. */
export function ActiveFilterChips({ filters, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayShort } = useFormatters();
  const getActivityName = useActivityName();
  const { age, participantId, activityAreas, format, weekdays, priceUnit } = filters;

  function renderChip(label: string, removal: ClubFilters): ReactElement {
    return (
      <Chip
        key={label}
        selected
        role="button"
        trailingIcon="close"
        label={label}
        aria-label={t('discover.filters.remove', { label })}
        onPress={() => onChange(removal)}
      />
    );
  }

  return (
    <>
      {age !== undefined &&
        !participantId &&
        renderChip(t('common.years', { count: age }), { age: undefined })}
      {activityAreas?.map((activity) =>
        renderChip(getActivityName(activity), {
          activityAreas: toggleFilterValue(activityAreas, activity),
        }),
      )}
      {format && renderChip(t(`activities.formats.${format}`), { format: undefined })}
      {weekdays && renderChip(weekdays.map(formatWeekdayShort).join(', '), { weekdays: undefined })}
      {priceUnit && renderChip(formatPriceRange(t, priceUnit, filters), NO_PRICE_FILTER)}
    </>
  );
}
