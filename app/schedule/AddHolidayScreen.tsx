import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateHoliday, useGetClubSchedule } from '@/api/generated/schedule';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { cancelReasonSchema } from '@/components/schedule/EntryCancellationForm';
import { ALL_GROUPS, useGroupFilterOptions } from '@/components/schedule/useGroupFilterOptions';
import { Banner } from '@/components/ui/Banner';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useAppForm } from '@/hooks/useAppForm';
import { useNow } from '@/hooks/useNow';
import { getDateInZone } from '@/utils/dates';
import { getWeekRange } from '@/utils/schedule';
import { showSuccessToast } from '@/utils/toast';
import { createDateSchema, createSelectionSchema } from '@/utils/validation';

import type { ScreenProps } from '../navigation/types';

const schema = z.object({
  startDate: createDateSchema(),
  endDate: createDateSchema(),
  groupId: createSelectionSchema(),
  reason: cancelReasonSchema,
  includesLessons: z.boolean(),
});

export function AddHolidayScreen({ route, navigation }: ScreenProps<'AddHoliday'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const now = useNow();
  const scheduleQuery = useGetClubSchedule(clubId, getWeekRange(getDateInZone(now)));
  const groupOptions = useGroupFilterOptions(scheduleQuery.data?.groups ?? []);
  const createHoliday = useCreateHoliday();
  const form = useAppForm({
    schema,
    defaultValues: {
      startDate: '',
      endDate: '',
      groupId: ALL_GROUPS,
      reason: '',
      includesLessons: false,
    },
    onSubmit: async ({ groupId, includesLessons, ...values }) => {
      const scope = groupId === ALL_GROUPS ? { includesLessons } : { groupId };
      const { cancelledCount } = await createHoliday.mutateAsync({
        id: clubId,
        data: { ...values, ...scope },
      });
      showSuccessToast(t('schedule.holidays.createdToast', { count: cancelledCount }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [startDate, selectedGroupId] = useWatch({ control, name: ['startDate', 'groupId'] });
  const header = (
    <Header
      title={t('schedule.holidays.add')}
      subtitle={scheduleQuery.data?.clubName}
      watermarkText={t('schedule.holidays.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={scheduleQuery} skeleton={<FormSkeleton />}>
      {() => (
        <FormScreen
          header={header}
          form={form}
          submitLabel={t('schedule.holidays.submit')}
          submitVariant="destructive"
        >
          <DateField control={control} name="startDate" label={t('schedule.holidays.startDate')} />
          <DateField
            control={control}
            name="endDate"
            label={t('schedule.holidays.endDate')}
            minimumDate={startDate || undefined}
          />
          <SelectField
            control={control}
            name="groupId"
            label={t('schedule.group')}
            options={groupOptions}
          />
          <TextField
            control={control}
            name="reason"
            label={t('schedule.reason')}
            hint={t('schedule.reasonHint')}
          />
          {selectedGroupId === ALL_GROUPS && (
            <SwitchField
              control={control}
              name="includesLessons"
              label={t('schedule.holidays.includesLessons')}
              hint={t('schedule.holidays.includesLessonsHint')}
            />
          )}
          <Banner tone="warning" message={t('schedule.holidays.consequence')} />
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
