import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TimeField } from '@/components/form/TimeField';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@/constants/limits';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getTimeInZone, toInstant } from '@/utils/dates';
import type { EntryTiming } from '@/utils/schedule';
import { createDateSchema, createIntegerSchema, createTimeSchema } from '@/utils/validation';

const DEFAULT_DURATION_MINUTES = 60;

const timingSchema = z.object({
  date: createDateSchema(),
  time: createTimeSchema(),
  durationMin: createIntegerSchema(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
});

interface EntryTimingFormProps {
  header: ReactNode;
  submitLabel: string;
  timeZone: string;
  defaultDate: string;
  /** Supplies the default time of day and duration. */
  defaultTiming?: EntryTiming;
  onSubmit: (timing: EntryTiming) => Promise<void>;
  /** Content under the fields while they are valid. */
  renderPreview?: (timing: EntryTiming) => ReactNode;
  children?: ReactNode;
}

/** The form that adds or moves a session or a lesson. Its fields are in the club's zone. */
export function EntryTimingForm({
  header,
  submitLabel,
  timeZone,
  defaultDate,
  defaultTiming,
  onSubmit,
  renderPreview,
  children,
}: EntryTimingFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();
  const now = useNow();
  const schema = timingSchema.transform(({ date, time, durationMin }) => ({
    startsAt: toInstant(date, time, timeZone),
    durationMin,
  }));
  const form = useAppForm({
    schema,
    defaultValues: {
      date: defaultDate,
      time: defaultTiming ? getTimeInZone(defaultTiming.startsAt, timeZone) : '',
      durationMin: String(defaultTiming?.durationMin ?? DEFAULT_DURATION_MINUTES),
    },
    serverFieldNames: { startsAt: 'date' },
    onSubmit,
  });
  const timing = schema.safeParse(useWatch({ control: form.control })).data;

  return (
    <FormScreen header={header} form={form} submitLabel={submitLabel}>
      <DateField control={form.control} name="date" label={t('schedule.date')} />
      <Inline gap="md" align="flex-start">
        <Stack fill>
          <TimeField
            control={form.control}
            name="time"
            label={t('schedule.startTime')}
            placeholder={t('common.select')}
            hint={formatZoneName(timing?.startsAt ?? now, timeZone)}
          />
        </Stack>
        <Stack fill>
          <NumberField control={form.control} name="durationMin" label={t('schedule.duration')} />
        </Stack>
      </Inline>
      {children}
      {timing && renderPreview?.(timing)}
    </FormScreen>
  );
}
