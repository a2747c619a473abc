import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceMark } from '@/api/generated/api.schemas';
import { MARK_APPEARANCES } from '@/components/attendance/markAppearance';
import { Badge } from '@/components/ui/Badge';

export function EntryMarkBadge({ mark }: { mark: AttendanceMark }): ReactElement {
  const { t } = useTranslation();
  const { icon, badgeTone } = MARK_APPEARANCES[mark];
  return <Badge icon={icon} tone={badgeTone} label={t(`attendance.marks.${mark}`)} />;
}
