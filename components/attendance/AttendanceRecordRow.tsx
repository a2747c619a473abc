import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceRecord } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

import { MarkBadge } from './MarkBadge';

interface AttendanceRecordRowProps {
  record: AttendanceRecord;
  /** Follows the group's name: the student or the club, where a list mixes several. */
  detail?: string;
  onPress: () => void;
}

export function AttendanceRecordRow({
  record,
  detail,
  onPress,
}: AttendanceRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Row
      title={formatDateTime(record.startsAt, record.timeZone)}
      subtitle={joinDetails(record.groupName ?? t('attendance.history.individualLesson'), detail)}
      onPress={onPress}
    >
      <MarkBadge mark={record.mark} />
    </Row>
  );
}
