import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LessonDetails, SessionDetails } from '@/api/generated/api.schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatters } from '@/hooks/useFormatters';
import type { QueryResult } from '@/hooks/useQueryState';
import { joinDetails } from '@/utils/text';
import { showSuccessToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

export const cancelReasonSchema = createTextSchema(200);

const schema = z.object({ cancelReason: cancelReasonSchema });

interface EntryCancellationFormProps {
  /** The translations that hold `cancel`, `cancelConsequence`, `cancelledToast` and `watermark`. */
  keyPrefix: 'schedule.session' | 'lessons';
  query: QueryResult<SessionDetails | LessonDetails>;
  updateEntry: (data: { status: 'cancelled'; cancelReason: string }) => Promise<unknown>;
}

/** The whole screen that cancels a session or an individual lesson. */
export function EntryCancellationForm({
  keyPrefix,
  query,
  updateEntry,
}: EntryCancellationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const title = t(`${keyPrefix}.cancel`);
  const form = useAppForm({
    schema,
    defaultValues: { cancelReason: '' },
    async onSubmit({ cancelReason }) {
      await updateEntry({ status: 'cancelled', cancelReason });
      showSuccessToast(t(`${keyPrefix}.cancelledToast`));
      navigation.goBack();
    },
  });

  const entry = query.data;
  const subtitle =
    entry &&
    joinDetails(
      'participantName' in entry ? entry.participantName : entry.groupName,
      formatDateTime(entry.startsAt, entry.timeZone),
    );
  const header = (
    <Header title={title} subtitle={subtitle} watermarkText={t(`${keyPrefix}.watermark`)} />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {() => (
        <FormScreen header={header} form={form} submitLabel={title} submitVariant="destructive">
          <TextField
            control={form.control}
            name="cancelReason"
            label={t('schedule.reason')}
            hint={t('schedule.reasonHint')}
            multiline
          />
          <Banner tone="warning" message={t(`${keyPrefix}.cancelConsequence`)} />
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
