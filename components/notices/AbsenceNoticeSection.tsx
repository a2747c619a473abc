import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAbsenceOverview } from '@/api/generated/absence-notices';
import type { AbsenceOverview } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';

import { AbsenceNoticeBanner } from './AbsenceNoticeBanner';

interface AbsenceNoticeSectionProps {
  membershipId: string;
  sessionId: string;
}

/** Lets a family report or withdraw an absence. Empty for a past or cancelled session. */
export function AbsenceNoticeSection({
  membershipId,
  sessionId,
}: AbsenceNoticeSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetAbsenceOverview(membershipId, { sessionId });

  function renderOverview({ items, sessions: [session] }: AbsenceOverview): ReactNode {
    if (!session) return null;
    const notice = items.find((item) => item.id === session.noticeId);
    if (notice) return <AbsenceNoticeBanner notice={notice} />;
    return (
      <Button
        variant="primary"
        label={t('notices.absence.report')}
        onPress={() => navigation.navigate('ReportAbsence', { membershipId, sessionId })}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={null}>
      {renderOverview}
    </QueryContent>
  );
}
