import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAbsenceOverview } from '@/api/generated/absence-notices';
import { AbsenceForm } from '@/components/notices/AbsenceForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { joinDetails } from '@/utils/text';

import type { ScreenProps } from '../navigation/types';

export function ReportAbsenceScreen({ route }: ScreenProps<'ReportAbsence'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, sessionId } = route.params;
  const query = useGetAbsenceOverview(membershipId, { sessionId });
  const header = (
    <Header
      title={t('notices.absence.title')}
      subtitle={joinDetails(query.data?.participantName, query.data?.clubName)}
      watermarkText={t('notices.absence.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {/* The key replaces default dates that came from an earlier day's cached response. */}
      {(overview) => (
        <AbsenceForm
          key={overview.today}
          header={header}
          membershipId={membershipId}
          overview={overview}
        />
      )}
    </ScreenLoader>
  );
}
