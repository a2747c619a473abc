import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LessonDetails, SessionDetails } from '@/api/generated/api.schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { createTextSchema } from '@/utils/validation';

export const cancelReasonSchema = createTextSchema(200);

const schema = z.object({ cancelReason: cancelReasonSchema });

interface EntryCancellationFormProps {
  /** The screen's title and the button's label. */
  title: string;
  subtitle: string;
  entry: SessionDetails | LessonDetails;
  consequence: string;
  onSubmit: (values: { cancelReason: string }) => Promise<void>;
}

export function EntryCancellationForm({
  title,
  subtitle,
  entry,
  consequence,
  onSubmit,
}: EntryCancellationFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const form = useAppForm({ schema, defaultValues: { cancelReason: '' }, onSubmit });

  return (
    <FormScreen
      header={
        <Header
          title={title}
          subtitle={joinDetails(subtitle, formatDateTime(entry.startsAt, entry.timeZone))}
          watermarkText={t('schedule.session.watermark')}
        />
      }
      form={form}
      submitLabel={title}
      submitVariant="destructive"
    >
      <TextField
        control={form.control}
        name="cancelReason"
        label={t('schedule.reason')}
        hint={t('schedule.reasonHint')}
        multiline
      />
      <Banner tone="warning" message={consequence} />
    </FormScreen>
  );
}
