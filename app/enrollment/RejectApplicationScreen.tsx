import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateApplication } from '@/api/generated/applications';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Header } from '@/components/ui/Header';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';
import { createRequiredTextSchema } from '@/utils/validation';

import type { ScreenProps } from '../navigation/types';

const COMMON_REASONS = ['capacity', 'age', 'level'] as const;

const rejectionSchema = z.object({ rejectReason: createRequiredTextSchema(MAX_NOTE_LENGTH) });

export function RejectApplicationScreen({
  route,
  navigation,
}: ScreenProps<'RejectApplication'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId, participantName } = route.params;
  const updateApplication = useUpdateApplication();
  const form = useAppForm({
    schema: rejectionSchema,
    defaultValues: { rejectReason: '' },
    onSubmit: async ({ rejectReason }) => {
      await updateApplication.mutateAsync({
        id: applicationId,
        data: { status: 'rejected', rejectReason },
      });
      showSuccessToast(t('enrollment.reject.done'));
      // Also closes the application's screen, from which this one is opened.
      navigation.pop(2);
    },
  });

  return (
    <FormScreen
      header={
        <Header
          title={t('enrollment.reject.title')}
          subtitle={participantName}
          watermarkText={t('enrollment.apply.watermark')}
        />
      }
      form={form}
      submitLabel={t('enrollment.reject.title')}
      submitVariant="destructive"
    >
      <TextField
        control={form.control}
        name="rejectReason"
        multiline
        label={t('enrollment.application.rejectReason')}
        hint={t('enrollment.reject.hint')}
      />
      <ChipRow wrap>
        {COMMON_REASONS.map((reasonKey) => t(`enrollment.reject.reasons.${reasonKey}`)).map(
          (reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('rejectReason', reason, { shouldValidate: true })}
            />
          ),
        )}
      </ChipRow>
    </FormScreen>
  );
}
