import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '@/api/generated/api.schemas';
import { useUpdateSession } from '@/api/generated/sessions';
import { MarkAttendanceButton } from '@/components/attendance/MarkAttendanceButton';
import { Button } from '@/components/ui/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

/** A coach's main action on a session: restore a cancelled one, or open the sheet of any other. */
export function SessionCoachButton({ session }: { session: SessionDetails }): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const updateSession = useUpdateSession();

  function restoreSession(): void {
    void runConfirmedAction({
      title: t('schedule.session.restore'),
      message: t('schedule.session.restoreConsequence'),
      confirmLabel: t('schedule.session.restoreConfirm'),
      destructive: false,
      runAction: () => updateSession.mutateAsync({ id: session.id, data: { status: 'planned' } }),
      successMessage: t('schedule.session.restoredToast'),
    });
  }

  if (session.status === 'cancelled') {
    return (
      <Button
        variant="form"
        label={t('schedule.session.restore')}
        busy={updateSession.isPending}
        onPress={restoreSession}
      />
    );
  }
  return <MarkAttendanceButton sessionId={session.id} />;
}
