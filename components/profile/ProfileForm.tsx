import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateMe } from '@/api/generated/account';
import type { User } from '@/api/generated/api.schemas';
import { BirthDateField } from '@/components/auth/BirthDateField';
import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/PhoneField';
import { useAppForm } from '@/hooks/useAppForm';
import { useSetCachedUser } from '@/hooks/useSetCachedUser';
import { personNameSchema } from '@/utils/accountValidation';
import { formatPhone } from '@/utils/phone';
import { showSuccessToast } from '@/utils/toast';
import { createPhoneSchema, makeOptional } from '@/utils/validation';

const schema = z.object({
  displayName: personNameSchema,
  phone: makeOptional(createPhoneSchema()),
  birthDate: z.string().transform((date) => date || undefined),
});

interface ProfileFormProps {
  header: ReactNode;
  user: User;
}

export function ProfileForm({ header, user }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMe = useUpdateMe();
  const setCachedUser = useSetCachedUser();
  const form = useAppForm({
    schema,
    defaultValues: {
      displayName: user.displayName,
      phone: formatPhone(user.phone ?? ''),
      birthDate: user.birthDate ?? '',
    },
    onSubmit: async (data) => {
      setCachedUser(await updateMe.mutateAsync({ data }));
      showSuccessToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const hasBirthDateField = user.roles.includes('student') || user.birthDate !== null;

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <DisplayNameField control={form.control} name="displayName" />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('profile.details.phone')}
        hint={t('profile.details.phoneHint')}
      />
      {hasBirthDateField && <BirthDateField control={form.control} name="birthDate" />}
    </FormScreen>
  );
}
