import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { type Group, type GroupType, PriceUnit } from '@/api/generated/api.schemas';
import { MAX_DURATION_MINUTES, MAX_NAME_LENGTH, MIN_DURATION_MINUTES } from '@/constants/limits';
import { i18n } from '@/locales/i18n';
import { formatAmount } from '@/utils/money';
import {
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  createTimeSchema,
} from '@/utils/validation';

export const DEFAULT_SLOT = { weekday: 1, startTime: '17:00', durationMin: '60' };

export const groupFormSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  ageMin: createIntegerSchema(0, 120),
  ageMax: createIntegerSchema(0, 120),
  /** Null for the individual offer, which has no capacity field. */
  capacity: createIntegerSchema(1, 1000).nullable(),
  priceMinor: createMoneySchema({ allowZero: true }),
  priceUnit: z.enum(PriceUnit),
  slots: z.array(
    z.object({
      id: z.string().optional(),
      weekday: z.number(),
      startTime: createTimeSchema(),
      durationMin: createIntegerSchema(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
    }),
  ),
});

type GroupFormValues = z.input<typeof groupFormSchema>;
export type InitialGroupValues = Partial<Pick<GroupFormValues, 'name' | 'capacity'>>;
export type GroupFormControl = Control<GroupFormValues, unknown, z.output<typeof groupFormSchema>>;

export function getNewGroupValues(groupType: GroupType): GroupFormValues {
  const sharedValues = { ageMin: '', ageMax: '', priceMinor: '' };
  return groupType === 'individual'
    ? {
        ...sharedValues,
        name: i18n.t('common.individualLessons'),
        capacity: null,
        priceUnit: 'visit',
        slots: [],
      }
    : { ...sharedValues, name: '', capacity: '', priceUnit: 'month', slots: [DEFAULT_SLOT] };
}

export function convertToFormValues(group: Group): GroupFormValues {
  return {
    name: group.name,
    ageMin: String(group.ageMin),
    ageMax: String(group.ageMax),
    capacity: group.capacity === null ? null : String(group.capacity),
    priceMinor: formatAmount(group.priceMinor),
    priceUnit: group.priceUnit,
    slots: group.slots.map((slot) => ({ ...slot, durationMin: String(slot.durationMin) })),
  };
}
