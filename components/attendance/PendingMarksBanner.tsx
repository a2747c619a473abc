import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { PendingMark } from '@/context/attendanceQueue';
import { useAttendanceQueue } from '@/hooks/useAttendanceQueue';

import { RejectedMarkBanners } from './RejectedMarkBanners';

interface PendingMarksBannerProps {
  /** Limits the banners to one sheet. */
  sessionId?: string;
  /** Adds a link to the prefetched sheets. */
  showSheetsLink?: boolean;
}

/** Shows how many marks are waiting and which ones the server has rejected. */
export function PendingMarksBanner({
  sessionId,
  showSheetsLink,
}: PendingMarksBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingMarks, rejectedMarks } = useAttendanceQueue();

  function isInScope(mark: PendingMark): boolean {
    return !sessionId || mark.sessionId === sessionId;
  }

  const pendingCount = pendingMarks.filter(isInScope).length;
  const chooseClassAction = showSheetsLink
    ? {
        label: t('attendance.queue.chooseClass'),
        onPress: () => navigation.navigate('AttendanceSheets'),
      }
    : undefined;

  return (
    <>
      <RejectedMarkBanners marks={rejectedMarks.filter(isInScope)} />
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('attendance.queue.pending', { count: pendingCount })}
          action={chooseClassAction}
        />
      )}
      {pendingCount === 0 && chooseClassAction && (
        <Banner
          icon="clipboard-check-outline"
          message={t('attendance.queue.offlineHint')}
          action={chooseClassAction}
        />
      )}
    </>
  );
}
