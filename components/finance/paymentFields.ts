import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PaymentMethod } from '@/api/generated/api.schemas';
import type { SelectOption } from '@/components/ui/types';
import { createDateSchema, createMoneySchema } from '@/utils/validation';

/** The fields of a payment that a coach records or a family reports. */
export const paymentSchema = z.object({
  amountMinor: createMoneySchema(),
  paymentDate: createDateSchema(),
  method: z.enum(PaymentMethod),
});

export function usePaymentMethodOptions(): SelectOption<PaymentMethod>[] {
  const { t } = useTranslation();
  return Object.values(PaymentMethod).map((value) => ({
    value,
    label: t(`finance.methods.${value}`),
  }));
}
