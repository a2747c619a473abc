import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateAbsenceNotice } from '@/api/generated/absence-notices';
import type { AbsenceOverview } from '@/api/generated/api.schemas';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatters } from '@/hooks/useFormatters';
import { showSuccessToast } from '@/utils/toast';
import { createDateSchema, createTextSchema } from '@/utils/validation';

import { AbsenceNoticeBanner } from './AbsenceNoticeBanner';

const MAX_REASON_LENGTH = 200;

const schema = z.object({
  scope: z.enum(['session', 'dateRange']),
  sessionId: z.string(),
  startDate: createDateSchema(),
  endDate: createDateSchema(),
  reason: createTextSchema(MAX_REASON_LENGTH),
});

interface AbsenceFormProps {
  header: ReactNode;
  membershipId: string;
  overview: AbsenceOverview;
}

export function AbsenceForm({ header, membershipId, overview }: AbsenceFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const createAbsenceNotice = useCreateAbsenceNotice();
  const { today, timeZone, items: notices } = overview;
  const sessionOptions = overview.sessions
    .filter((session) => !session.noticeId)
    .map((session) => ({ value: session.id, label: formatDateTime(session.startsAt, timeZone) }));
  const [nextSession] = sessionOptions;

  const form = useAppForm({
    schema,
    defaultValues: {
      scope: nextSession ? 'session' : 'dateRange',
      sessionId: nextSession?.value ?? '',
      startDate: today,
      endDate: today,
      reason: '',
    },
    onSubmit: async ({ scope, sessionId, startDate, endDate, reason }) => {
      const period = scope === 'session' ? { sessionId } : { startDate, endDate };
      await createAbsenceNotice.mutateAsync({ data: { ...period, membershipId, reason } });
      showSuccessToast(t('notices.absence.sent'));
      navigation.goBack();
    },
  });
  const { control, getValues, setValue } = form;
  const [scope, startDate] = useWatch({ control, name: ['scope', 'startDate'] });

  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate);
  }, [getValues, setValue, startDate]);

  return (
    <FormScreen header={header} form={form} submitLabel={t('notices.absence.submit')}>
      {nextSession && (
        <ChoiceField
          control={control}
          name="scope"
          label={t('notices.absence.scope')}
          options={[
            { value: 'session', label: t('notices.absence.oneSession') },
            { value: 'dateRange', label: t('notices.absence.dateRange') },
          ]}
        />
      )}
      {scope === 'session' ? (
        <SelectField
          control={control}
          name="sessionId"
          label={t('notices.absence.session')}
          options={sessionOptions}
        />
      ) : (
        <>
          <DateField
            control={control}
            name="startDate"
            label={t('notices.absence.startDate')}
            minimumDate={today}
          />
          <DateField
            control={control}
            name="endDate"
            label={t('notices.absence.endDate')}
            minimumDate={startDate}
          />
        </>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('notices.absence.reason')}
        placeholder={t('notices.absence.reasonPlaceholder')}
        hint={t('notices.absence.reasonHint')}
      />
      {notices.length > 0 && <SectionHeader title={t('notices.absence.currentNotices')} />}
      {notices.map((notice) => (
        <AbsenceNoticeBanner key={notice.id} notice={notice} />
      ))}
    </FormScreen>
  );
}
