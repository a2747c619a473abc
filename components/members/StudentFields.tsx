import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BirthDateField } from '@/components/auth/BirthDateField';
import { EmailField } from '@/components/form/EmailField';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { personNameSchema } from '@/utils/accountValidation';
import {
  createDateSchema,
  createEmailSchema,
  createPhoneSchema,
  makeOptional,
} from '@/utils/validation';

export const studentSchema = z.object({
  name: personNameSchema,
  birthDate: makeOptional(createDateSchema()),
  guardianName: makeOptional(personNameSchema),
  guardianPhone: makeOptional(createPhoneSchema()),
  guardianEmail: makeOptional(createEmailSchema()),
});

interface StudentFieldsProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** The paths of the `studentSchema` fields in the form. */
  names: Record<keyof typeof studentSchema.shape, FieldPath<TValues>>;
  autoFocus?: boolean;
  /** Fields between the name and the optional details. */
  children?: ReactNode;
}

/** Autofill is off, because it would offer the coach's own details. */
export function StudentFields<TValues extends FieldValues, TOutput>({
  control,
  names,
  autoFocus,
  children,
}: StudentFieldsProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={names.name}
        label={t('members.student.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
      />
      {children}
      <SectionHeader title={t('members.student.optionalDetails')} />
      <BirthDateField control={control} name={names.birthDate} hint={undefined} />
      <TextField
        control={control}
        name={names.guardianName}
        label={t('members.student.guardianName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField
        control={control}
        name={names.guardianPhone}
        label={t('members.student.guardianPhone')}
        autoComplete="off"
        textContentType="none"
      />
      <EmailField
        control={control}
        name={names.guardianEmail}
        label={t('members.student.guardianEmail')}
        autoComplete="off"
        textContentType="none"
      />
    </>
  );
}
