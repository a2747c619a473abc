import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSession } from '@/api/generated/sessions';
import { MarkAttendanceButton } from '@/components/attendance/MarkAttendanceButton';
import { EntryClubRow } from '@/components/schedule/EntryClubRow';
import { EntrySkeleton } from '@/components/schedule/EntrySkeleton';
import { EntrySummary } from '@/components/schedule/EntrySummary';
import { SessionCoachButton } from '@/components/schedule/SessionCoachButton';
import { SessionCoachSection } from '@/components/schedule/SessionCoachSection';
import { SessionFamilySection } from '@/components/schedule/SessionFamilySection';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { usePrefetchedSheet } from '@/hooks/usePrefetchedSheet';

import type { ScreenProps } from '../navigation/types';

export function SessionScreen({ route }: ScreenProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, membershipId } = route.params;
  const query = useGetSession(sessionId);
  // On a weak signal the details may never load, while the sheet is already on the device.
  const prefetchedSheet = usePrefetchedSheet(sessionId).data;

  return (
    <Screen
      header={
        <Header
          title={query.data?.groupName ?? t('schedule.session.title')}
          subtitle={query.data?.clubName}
          watermarkText={t('schedule.session.watermark')}
        />
      }
      footer={
        query.data?.counts ? (
          <SessionCoachButton session={query.data} />
        ) : (
          prefetchedSheet && <MarkAttendanceButton sessionId={sessionId} />
        )
      }
      query={query}
      skeleton={<EntrySkeleton />}
    >
      {(session) => (
        <>
          <EntrySummary entry={session} />
          {session.counts && session.status !== 'cancelled' && (
            <SessionCoachSection session={session} counts={session.counts} />
          )}
          <EntryClubRow entry={session} />
          {session.familyMembers
            .filter((member) => !membershipId || member.membershipId === membershipId)
            .map((member) => (
              <SessionFamilySection key={member.membershipId} session={session} member={member} />
            ))}
        </>
      )}
    </Screen>
  );
}
