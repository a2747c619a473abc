import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateMe } from '@/api/generated/account';
import { type User, UserRole } from '@/api/generated/api.schemas';
import { refreshTokens } from '@/api/tokenRefresh';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useAppForm } from '@/hooks/useAppForm';
import { i18n } from '@/locales/i18n';
import { personNameSchema } from '@/utils/accountValidation';
import { createMultiSelectionSchema } from '@/utils/validation';

import { BirthDateField } from './BirthDateField';
import { DisplayNameField } from './DisplayNameField';
import { RoleCards } from './RoleCards';

const schema = z
  .object({
    displayName: personNameSchema,
    roles: createMultiSelectionSchema(z.enum(UserRole)),
    birthDate: z.string(),
  })
  .refine(({ roles, birthDate }) => !roles.includes('student') || birthDate !== '', {
    path: ['birthDate'],
    error: () => i18n.t('common.validation.date'),
  });

interface RolesFormProps {
  header: ReactNode;
  user: User;
  submitLabel: string;
  onSaved?: () => void;
}

/** Also asks for the name of a user who has none, and for the birth date of a student. */
export function RolesForm({ header, user, submitLabel, onSaved }: RolesFormProps): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const [hasNameField] = useState(user.displayName === '');
  const form = useAppForm({
    schema,
    defaultValues: {
      displayName: user.displayName,
      roles: user.roles,
      birthDate: user.birthDate ?? '',
    },
    onSubmit: async ({ displayName, roles, birthDate }) => {
      await updateMe.mutateAsync({
        data: {
          roles,
          displayName: hasNameField ? displayName : undefined,
          birthDate: roles.includes('student') ? birthDate : undefined,
        },
      });
      // The navigator reads the roles from the access token.
      await refreshTokens();
      onSaved?.();
    },
  });
  const {
    field: { value: selectedRoles, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'roles' });
  const isRemovingCoachRole = user.roles.includes('coach') && !selectedRoles.includes('coach');

  return (
    <FormScreen header={header} form={form} submitLabel={submitLabel}>
      {hasNameField && <DisplayNameField control={form.control} name="displayName" />}
      <RoleCards
        value={selectedRoles}
        onChange={onChange}
        error={fieldState.error?.message}
        detailsByRole={{
          student: selectedRoles.includes('student') && (
            <BirthDateField control={form.control} name="birthDate" />
          ),
          coach: isRemovingCoachRole && (
            <Banner tone="warning" message={t('profile.coachRoleRemoval')} />
          ),
        }}
      />
    </FormScreen>
  );
}
