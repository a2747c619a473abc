import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/LinkButton';
import { useAppForm } from '@/hooks/useAppForm';
import { createTextSchema } from '@/utils/validation';

import type { ClubSectionFormProps } from './types';

const schema = z.object({ rulesText: createTextSchema(20_000) });

export function ClubRulesForm({ header, club, onSave }: ClubSectionFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { rulesText: club.rulesText },
    onSubmit: onSave,
  });
  const rulesText = useWatch({ control: form.control, name: 'rulesText' });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <TextField
        multiline
        expanded
        control={form.control}
        name="rulesText"
        label={t('clubs.fields.rulesText')}
      />
      {rulesText === '' && (
        <LinkButton
          icon="text-box-plus-outline"
          label={t('clubs.fields.insertRulesTemplate')}
          onPress={() =>
            form.setValue('rulesText', t('clubs.fields.rulesTemplate'), { shouldDirty: true })
          }
        />
      )}
      <Banner message={t('clubs.fields.rulesHint')} />
    </FormScreen>
  );
}
