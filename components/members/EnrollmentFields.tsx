import { type ReactElement, useEffect, useEffectEvent } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { usePreviewFirstCharge } from '@/api/generated/memberships';
import { FirstChargeField, firstChargeSchema } from '@/components/enrollment/FirstChargeField';
import { convertToGroupId, useGroupOptions } from '@/components/enrollment/useGroupOptions';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { createDateSchema, createSelectionSchema } from '@/utils/validation';

export const enrollmentSchema = z.object({
  groupId: createSelectionSchema().transform(convertToGroupId),
  joinDate: createDateSchema(),
  firstChargeMinor: firstChargeSchema,
});

interface EnrollmentFieldsProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** The paths of the `enrollmentSchema` fields in the form. */
  names: Record<keyof typeof enrollmentSchema.shape, FieldPath<TValues>>;
  club: Club;
}

export function EnrollmentFields<TValues extends FieldValues, TOutput>({
  control,
  names,
  club,
}: EnrollmentFieldsProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { coachOptions } = useGroupOptions(club.groups);
  const groupId: string = useWatch({ control, name: names.groupId });
  const startDate: string = useWatch({ control, name: names.joinDate });
  const { onChange: setFirstCharge } = useController({
    control,
    name: names.firstChargeMinor,
  }).field;
  const isGroupSelected = club.groups.some(({ id }) => id === groupId);
  const offerQuery = usePreviewFirstCharge(
    groupId,
    { startDate },
    { query: { enabled: isGroupSelected } },
  );
  const offer = offerQuery.data?.firstChargeOffer;

  // An amount entered for one group and date must not be charged for another.
  const clearFirstCharge = useEffectEvent(() => void setFirstCharge(''));
  useEffect(() => clearFirstCharge(), [groupId, startDate]);

  return (
    <>
      <SelectField
        control={control}
        name={names.groupId}
        label={t('enrollment.apply.group')}
        hint={coachOptions.find(({ value }) => value === groupId)?.description}
        options={coachOptions}
      />
      <DateField control={control} name={names.joinDate} label={t('members.student.joinDate')} />
      {offer && (
        <FirstChargeField
          control={control}
          name={names.firstChargeMinor}
          offer={offer}
          currency={club.currency}
        />
      )}
    </>
  );
}
