import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ApplicationDetails } from '@/api/generated/api.schemas';
import { useUpdateApplication } from '@/api/generated/applications';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatters } from '@/hooks/useFormatters';
import type { QueryResult } from '@/hooks/useQueryState';
import { showSuccessToast } from '@/utils/toast';

import { ApplicationSummary } from './ApplicationSummary';
import { FirstChargeField, firstChargeSchema, formatOfferAmount } from './FirstChargeField';

const reviewSchema = z.object({ firstChargeMinor: firstChargeSchema });

type StartOption = 'desiredStart' | 'today';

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
  const { formatDayMonth } = useFormatters();
  // A refusal can mean that the application was withdrawn or its group has filled up.
  const updateApplication = useUpdateApplication({
    mutation: { onError: () => void screenProps.query.refetch() },
  });
  const [startOption, setStartOption] = useState<StartOption>('desiredStart');
  const { id, clubId, groupId, participantName, desiredStart, lateStart } = application;
  const joinDate = startOption === 'today' ? lateStart?.joinDate : undefined;
  const offersByStartOption = {
    desiredStart: application.firstChargeOffer,
    today: lateStart?.firstChargeOffer,
  };
  const firstChargeOffer = offersByStartOption[startOption];

  const form = useAppForm({
    schema: reviewSchema,
    defaultValues: { firstChargeMinor: formatOfferAmount(firstChargeOffer) },
    onSubmit: async (values) => {
      const firstChargeMinor = firstChargeOffer ? values.firstChargeMinor : undefined;
      await updateApplication.mutateAsync({
        id,
        data: { status: 'accepted', joinDate, firstChargeMinor },
      });
      showSuccessToast(t('enrollment.application.accepted', { name: participantName }));
      navigation.goBack();
    },
  });

  function selectStartOption(option: StartOption): void {
    setStartOption(option);
    form.setValue('firstChargeMinor', formatOfferAmount(offersByStartOption[option]));
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('enrollment.application.accept')}
      submitVariant="primary"
      confirmDiscard={false}
      secondaryAction={{
        label: t('enrollment.application.reject'),
        onPress: () =>
          navigation.navigate('RejectApplication', { applicationId: id, participantName }),
      }}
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
        {lateStart && (
          <>
            <Banner tone="warning" message={t('enrollment.application.startPassed')} />
            <ChoiceChips<StartOption>
              wrap
              label={t('members.student.joinDate')}
              options={[
                {
                  value: 'desiredStart',
                  label: t('enrollment.startsOn', { date: formatDayMonth(desiredStart) }),
                },
                { value: 'today', label: t('enrollment.application.startToday') },
              ]}
              value={startOption}
              onChange={selectStartOption}
            />
          </>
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
