import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Category, type Club, ClubFormat, type CreateClubInput } from '@/api/generated/api.schemas';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { MultiChoiceField } from '@/components/form/MultiChoiceField';
import { TextField } from '@/components/form/TextField';
import {
  ACTIVITIES,
  ACTIVITY_KEYS,
  CATEGORY_ICONS,
  isCatalogActivity,
} from '@/constants/activities';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useActivityName } from '@/hooks/useActivityName';
import { useAppForm } from '@/hooks/useAppForm';
import { i18n } from '@/locales/i18n';
import {
  createMultiSelectionSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '@/utils/validation';

const MAX_ACTIVITY_LENGTH = 40;

const schema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  categories: createMultiSelectionSchema(z.enum(Category)),
  activityAreas: z.array(z.string()),
  customActivities: z
    .string()
    .transform((text) => text.split(',').flatMap((name) => name.trim() || []))
    .refine((names) => names.every((name) => name.length <= MAX_ACTIVITY_LENGTH), {
      error: () => i18n.t('clubs.fields.customActivityTooLong', { limit: MAX_ACTIVITY_LENGTH }),
    }),
  format: z.enum(ClubFormat),
  description: createTextSchema(4000),
});

interface ClubDetailsFormProps {
  header: ReactNode;
  /** Undefined for a new club. */
  club?: Club;
  onSave: (request: CreateClubInput) => Promise<void>;
}

export function ClubDetailsForm({ header, club, onSave }: ClubDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const getActivityName = useActivityName();
  const savedActivities = club?.activityAreas ?? [];
  const form = useAppForm({
    schema,
    defaultValues: {
      name: club?.name ?? '',
      categories: club?.categories ?? [],
      activityAreas: savedActivities.filter(isCatalogActivity),
      customActivities: savedActivities.filter((name) => !isCatalogActivity(name)).join(', '),
      format: club?.format ?? 'group',
      description: club?.description ?? '',
    },
    onSubmit: ({ activityAreas, customActivities, ...values }) =>
      onSave({ ...values, activityAreas: [...activityAreas, ...customActivities] }),
  });
  const { control } = form;
  const [categories, activityAreas] = useWatch({ control, name: ['categories', 'activityAreas'] });

  const categoryOptions = Object.values(Category).map((value) => ({
    value,
    label: t(`activities.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  const activityOptions = ACTIVITY_KEYS.filter(
    (key) => categories.includes(ACTIVITIES[key].category) || activityAreas.includes(key),
  ).map((value) => ({ value, label: getActivityName(value), icon: ACTIVITIES[value].icon }));
  const formatOptions = Object.values(ClubFormat).map((value) => ({
    value,
    label: t(`activities.formats.${value}`),
  }));

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t(club ? 'common.save' : 'common.continue')}
    >
      <TextField control={control} name="name" label={t('clubs.fields.name')} />
      <MultiChoiceField
        control={control}
        name="categories"
        label={t('clubs.fields.categories')}
        options={categoryOptions}
      />
      {activityOptions.length > 0 && (
        <>
          <MultiChoiceField
            control={control}
            name="activityAreas"
            label={t('clubs.fields.activityAreas')}
            options={activityOptions}
          />
          <TextField
            control={control}
            name="customActivities"
            label={t('clubs.fields.customActivities')}
            hint={t('clubs.fields.customActivitiesHint')}
          />
        </>
      )}
      <ChoiceField
        control={control}
        name="format"
        label={t('clubs.fields.format')}
        options={formatOptions}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('clubs.fields.description')}
        hint={t('clubs.fields.descriptionHint')}
      />
    </FormScreen>
  );
}
