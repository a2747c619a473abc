import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceMark } from '@/api/generated/api.schemas';
import { Badge, type BadgeTone } from '@/components/ui/Badge';

const MARK_TONES: Record<AttendanceMark, BadgeTone> = {
  present: 'success',
  absent: 'error',
  excused: 'neutral',
};

export function EntryMarkBadge({ mark }: { mark: AttendanceMark }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`schedule.mark.${mark}`)} tone={MARK_TONES[mark]} />;
}
