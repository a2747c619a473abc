import type { ReactElement } from 'react';

import type { SessionDetails, SessionFamilyMember } from '@/api/generated/api.schemas';
import { MarkBadge } from '@/components/attendance/MarkBadge';
import { AbsenceNoticeSection } from '@/components/notices/AbsenceNoticeSection';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/hooks/useNow';
import { getEntryEnd } from '@/utils/schedule';

interface SessionFamilySectionProps {
  session: SessionDetails;
  member: SessionFamilyMember;
}

export function SessionFamilySection({ session, member }: SessionFamilySectionProps): ReactElement {
  const now = useNow();
  const canReportAbsence =
    session.status !== 'cancelled' && !member.mark && getEntryEnd(session) > now;

  return (
    <>
      <Row
        title={member.participantName}
        leading={<Avatar name={member.participantName} />}
        trailing={member.mark && <MarkBadge mark={member.mark} />}
      />
      {canReportAbsence && (
        <AbsenceNoticeSection membershipId={member.membershipId} sessionId={session.id} />
      )}
    </>
  );
}
