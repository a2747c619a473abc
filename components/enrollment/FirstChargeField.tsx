import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FirstChargeOffer } from '@/api/generated/api.schemas';
import { MoneyField } from '@/components/form/MoneyField';
import type { FieldProps } from '@/components/form/types';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Stack } from '@/components/ui/Stack';
import { formatAmount, formatMoney } from '@/utils/money';
import { createMoneySchema, makeOptional } from '@/utils/validation';

/** Outputs undefined for blank text, which creates no charge. */
export const firstChargeSchema = makeOptional(createMoneySchema({ allowZero: true })).transform(
  (amountMinor) => amountMinor ?? undefined,
);

/** Returns the field's text for `offer`, which is blank without one. */
export function formatOfferAmount(offer: FirstChargeOffer | null | undefined): string {
  return offer ? formatAmount(offer.amountMinor) : '';
}

interface FirstChargeFieldProps<TValues extends FieldValues, TOutput> extends Pick<
  FieldProps<TValues, TOutput>,
  'control' | 'name'
> {
  offer: FirstChargeOffer;
  currency: string;
}

/** The editable charge for the month of a join or a resume. */
export function FirstChargeField<TValues extends FieldValues, TOutput>({
  offer,
  currency,
  ...fieldProps
}: FirstChargeFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController(fieldProps);
  const presets = [
    {
      value: formatOfferAmount(offer),
      label: t('enrollment.firstCharge.prorated', {
        amount: formatMoney(offer.amountMinor, currency),
      }),
    },
    { value: '', label: t('enrollment.firstCharge.none') },
  ];

  return (
    <Stack gap="xs">
      <MoneyField
        {...fieldProps}
        currency={currency}
        label={t('enrollment.firstCharge.label')}
        hint={t('enrollment.firstCharge.hint', {
          remaining: offer.remainingSessionCount,
          total: offer.totalSessionCount,
        })}
      />
      <ChoiceChips
        wrap
        label={t('enrollment.firstCharge.presets')}
        options={presets}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
