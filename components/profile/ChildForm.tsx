import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Participant } from '@/api/generated/api.schemas';
import {
  useCreateParticipant,
  useDeleteParticipant,
  useUpdateParticipant,
} from '@/api/generated/participants';
import { BirthDateField } from '@/components/auth/BirthDateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useAppForm } from '@/hooks/useAppForm';
import { personNameSchema } from '@/utils/accountValidation';
import { showSuccessToast } from '@/utils/toast';
import { createDateSchema } from '@/utils/validation';

import { ChildActions } from './ChildActions';

const schema = z.object({ name: personNameSchema, birthDate: createDateSchema() });

interface ChildFormProps {
  header: ReactNode;
  /** Undefined for a new child. */
  child?: Participant;
}

export function ChildForm({ header, child }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createParticipant = useCreateParticipant();
  const updateParticipant = useUpdateParticipant();
  const deleteParticipant = useDeleteParticipant();
  const form = useAppForm({
    schema,
    defaultValues: { name: child?.name ?? '', birthDate: child?.birthDate ?? '' },
    onSubmit: async (data) => {
      if (child) await updateParticipant.mutateAsync({ id: child.id, data });
      else await createParticipant.mutateAsync({ data });
      showSuccessToast(child ? t('common.saved') : t('profile.children.added'));
      navigation.goBack();
    },
  });
  const isRemoved = deleteParticipant.isSuccess;

  // Runs after the render that turns the discard confirmation off.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('common.save')}
      confirmDiscard={!isRemoved}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('profile.children.name')}
        placeholder={t('auth.fields.namePlaceholder')}
        autoComplete="off"
        autoCapitalize="words"
      />
      <BirthDateField control={form.control} name="birthDate" />
      {child && (
        <ChildActions
          child={child}
          isRemoving={deleteParticipant.isPending}
          onRemove={() => deleteParticipant.mutateAsync({ id: child.id })}
        />
      )}
    </FormScreen>
  );
}
