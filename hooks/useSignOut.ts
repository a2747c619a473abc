import { useTranslation } from 'react-i18next';

import { signOut } from '@/context/auth';

import { useAttendanceQueue } from './useAttendanceQueue';
import { useConfirm } from './useConfirm';

/** Returns a function that signs out after a confirmation, which warns of unsent marks. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pendingMarkCount = useAttendanceQueue().pendingMarks.length;
  const hasPendingMarks = pendingMarkCount > 0;

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: hasPendingMarks
        ? t('auth.signOut.pendingMarks', { count: pendingMarkCount })
        : t('auth.signOut.message'),
      confirmLabel: hasPendingMarks ? t('auth.signOut.confirmAnyway') : t('auth.signOut.action'),
      destructive: hasPendingMarks,
    });
    if (isConfirmed) await signOut();
  };
}
