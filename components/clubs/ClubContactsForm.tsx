import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/PhoneField';
import { AddressPicker } from '@/components/places/AddressPicker';
import { useAppForm } from '@/hooks/useAppForm';
import { i18n } from '@/locales/i18n';
import { formatPhone } from '@/utils/phone';
import { createPhoneSchema, makeOptional } from '@/utils/validation';

import type { ClubSectionFormProps } from './types';

const schema = z.object({
  location: z
    .object({ address: z.string(), lat: z.number(), lng: z.number() })
    .nullable()
    .refine(Boolean, { error: () => i18n.t('clubs.fields.addressRequired') }),
  contactPhone: makeOptional(createPhoneSchema()),
});

export function ClubContactsForm({ header, club, onSave }: ClubSectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { address, lat, lng } = club;
  const form = useAppForm({
    schema,
    defaultValues: {
      location: lat === null || lng === null ? null : { address, lat, lng },
      contactPhone: formatPhone(club.contactPhone ?? ''),
    },
    serverFieldNames: { address: 'location', lat: 'location', lng: 'location' },
    onSubmit: ({ location, contactPhone }) => onSave({ ...location, contactPhone }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'location' });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <AddressPicker
        label={t('clubs.fields.address')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <PhoneField
        control={form.control}
        name="contactPhone"
        label={t('clubs.fields.contactPhone')}
        hint={t('clubs.fields.contactPhoneHint')}
      />
    </FormScreen>
  );
}
