import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ApplicationDetails } from '@/api/generated/api.schemas';
import { useUpdateApplication } from '@/api/generated/applications';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAppForm } from '@/hooks/useAppForm';
import type { QueryResult } from '@/hooks/useQueryState';
import { formatAmount } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';

import { ApplicationSummary } from './ApplicationSummary';
import { FirstChargeField, firstChargeSchema } from './FirstChargeField';

const reviewSchema = z.object({ firstChargeMinor: firstChargeSchema });

interface ApplicationReviewFormProps {
  header: ReactNode;
  application: ApplicationDetails;
  query: QueryResult<unknown>;
}

export function ApplicationReviewForm({
  application,
  ...screenProps
}: ApplicationReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useUpdateApplication();
  const { id, clubId, groupId, participantName, firstChargeOffer } = application;

  const form = useAppForm({
    schema: reviewSchema,
    defaultValues: {
      firstChargeMinor: firstChargeOffer ? formatAmount(firstChargeOffer.amountMinor) : '',
    },
    onSubmit: async (values) => {
      const firstChargeMinor = firstChargeOffer ? values.firstChargeMinor : undefined;
      await mutation.mutateAsync({ id, data: { status: 'accepted', firstChargeMinor } });
      showSuccessToast(t('enrollment.application.accepted', { name: participantName }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('enrollment.application.accept')}
      submitVariant="primary"
      confirmDiscard={false}
      footer={
        <Button
          variant="secondary"
          label={t('enrollment.application.reject')}
          onPress={() =>
            navigation.navigate('RejectApplication', { applicationId: id, participantName })
          }
        />
      }
    >
      <ApplicationSummary application={application}>
        {application.remainingCapacity === 0 && (
          <Banner
            tone="warning"
            title={t('enrollment.groupFull')}
            message={t('enrollment.application.fullMessage')}
            action={{
              label: t('enrollment.application.editGroup'),
              onPress: () => navigation.navigate('GroupEditor', { clubId, groupId }),
            }}
          />
        )}
        {firstChargeOffer && (
          <FirstChargeField
            control={form.control}
            name="firstChargeMinor"
            offer={firstChargeOffer}
            currency={application.currency}
          />
        )}
      </ApplicationSummary>
    </FormScreen>
  );
}
