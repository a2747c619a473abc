import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateAnnouncement } from '@/api/generated/announcements';
import type { AnnouncementAudience } from '@/api/generated/api.schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';
import { createRequiredTextSchema, createSelectionSchema } from '@/utils/validation';

const MAX_TEXT_LENGTH = 2_000;
const WHOLE_CLUB = 'wholeClub';

const schema = z.object({
  audience: createSelectionSchema(),
  text: createRequiredTextSchema(MAX_TEXT_LENGTH),
});

interface AnnouncementFormProps {
  header: ReactNode;
  clubId: string;
  audiences: AnnouncementAudience[];
}

export function AnnouncementForm({
  header,
  clubId,
  audiences,
}: AnnouncementFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAnnouncement = useCreateAnnouncement();
  const [id] = useState(randomUUID);
  const form = useAppForm({
    schema,
    defaultValues: { audience: WHOLE_CLUB, text: '' },
    serverFieldNames: { groupId: 'audience' },
    onSubmit: async ({ audience, text }) => {
      const groupId = audience === WHOLE_CLUB ? null : audience;
      await createAnnouncement.mutateAsync({ data: { id, clubId, groupId, text } });
      showSuccessToast(t('notifications.announcements.sent'));
      navigation.goBack();
    },
  });
  const selectedAudience = useWatch({ control: form.control, name: 'audience' });
  const options = audiences.map(({ groupId, groupName, ...counts }) => ({
    value: groupId ?? WHOLE_CLUB,
    label: groupName ?? t('notifications.announcements.wholeClub'),
    description: t('notifications.announcements.reach', counts),
  }));

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.send')}>
      <SelectField
        control={form.control}
        name="audience"
        label={t('notifications.announcements.audience')}
        hint={options.find((option) => option.value === selectedAudience)?.description}
        options={options}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('notifications.announcements.text')}
        placeholder={t('notifications.announcements.textPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
