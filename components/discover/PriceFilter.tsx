import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceUnit } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { DEFAULT_CURRENCY, formatMoney } from '@/utils/money';

import { type FilterControlProps, NO_PRICE_FILTER } from './clubFilters';
import { SteppedSlider } from './SteppedSlider';

/** In minor units. An upper bound at `max` means no limit. */
const PRICE_SCALES = {
  month: { min: 0, max: 600_000, step: 10_000 },
  visit: { min: 0, max: 150_000, step: 5_000 },
};

export function PriceFilter({ filters, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const scale = PRICE_SCALES[filters.priceUnit ?? 'month'];
  const { priceUnit } = filters;
  const minPriceMinor = filters.minPriceMinor ?? scale.min;
  const maxPriceMinor = filters.maxPriceMinor ?? scale.max;

  function changeRange(lowerBound: number, upperBound: number): void {
    onChange({
      minPriceMinor: lowerBound > scale.min ? lowerBound : undefined,
      maxPriceMinor: upperBound < scale.max ? upperBound : undefined,
    });
  }

  return (
    <FieldLayout label={t('discover.filters.price')}>
      <ChipRow wrap>
        {Object.values(PriceUnit).map((unit) => (
          <Chip
            key={unit}
            label={t(`discover.filters.${unit}`)}
            selected={unit === priceUnit}
            onPress={() =>
              onChange({ ...NO_PRICE_FILTER, priceUnit: unit === priceUnit ? undefined : unit })
            }
          />
        ))}
      </ChipRow>
      {priceUnit && (
        <>
          <SteppedSlider
            {...scale}
            label={t('discover.filters.minPrice')}
            value={minPriceMinor}
            formatValue={(value) => formatMoney(value, DEFAULT_CURRENCY)}
            onChange={(value) => changeRange(value, Math.max(value, maxPriceMinor))}
          />
          <SteppedSlider
            {...scale}
            label={t('discover.filters.maxPrice')}
            value={maxPriceMinor}
            formatValue={(value) =>
              value < scale.max
                ? formatMoney(value, DEFAULT_CURRENCY)
                : t('discover.filters.anyValue')
            }
            onChange={(value) => changeRange(Math.min(value, minPriceMinor), value)}
          />
        </>
      )}
    </FieldLayout>
  );
}
