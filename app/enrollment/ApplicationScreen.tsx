import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/api/generated/api.schemas';
import { useGetApplication } from '@/api/generated/applications';
import { ApplicationNextStep } from '@/components/enrollment/ApplicationNextStep';
import { ApplicationReviewForm } from '@/components/enrollment/ApplicationReviewForm';
import { ApplicationSummary } from '@/components/enrollment/ApplicationSummary';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useQueryState } from '@/hooks/useQueryState';
import { joinDetails } from '@/utils/text';

import type { ScreenProps } from '../navigation/types';

export function ApplicationScreen({ route }: ScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetApplication(route.params.applicationId);
  const queryState = useQueryState(query);
  const application = queryState.status === 'success' ? queryState.data : undefined;

  function getSubtitle({ participantAge, groupName }: Application): string {
    return joinDetails(
      participantAge !== null && t('common.years', { count: participantAge }),
      groupName,
    );
  }

  const header = (
    <Header
      title={application?.participantName ?? t('enrollment.application.title')}
      subtitle={application && getSubtitle(application)}
      watermarkText={t('enrollment.apply.watermark')}
    />
  );

  if (application?.isCoach && application.status === 'pending') {
    // The key renews the prefilled amount when a refetch changes the offer of a cached response.
    const offerKey = application.firstChargeOffer?.amountMinor;
    return (
      <ApplicationReviewForm
        key={offerKey}
        header={header}
        application={application}
        query={query}
      />
    );
  }
  return (
    <Screen header={header} query={query} skeleton={<DetailSkeleton />}>
      {(details) => (
        <>
          <ApplicationSummary application={details} />
          <ApplicationNextStep application={details} />
        </>
      )}
    </Screen>
  );
}
