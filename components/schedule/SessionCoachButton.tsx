import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '@/api/generated/api.schemas';
import { useUpdateSession } from '@/api/generated/sessions';
import { createToastOptions } from '@/components/schedule/toastOptions';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';

/** A coach's main action on a session: restore a cancelled one, or open the sheet of any other. */
export function SessionCoachButton({ session }: { session: SessionDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const updateSession = useUpdateSession(createToastOptions(t('schedule.session.restoredToast')));

  async function restoreSession(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedule.session.restore'),
      message: t('schedule.session.restoreConsequence'),
      confirmLabel: t('schedule.session.restoreConfirm'),
    });
    if (isConfirmed) updateSession.mutate({ id: session.id, data: { status: 'planned' } });
  }

  if (session.status === 'cancelled') {
    return (
      <Button
        variant="form"
        label={t('schedule.session.restore')}
        busy={updateSession.isPending}
        onPress={() => void restoreSession()}
      />
    );
  }
  return (
    <Button
      variant="primary"
      label={t('schedule.markAttendance')}
      onPress={() => navigation.navigate('AttendanceSheet', { sessionId: session.id })}
    />
  );
}
