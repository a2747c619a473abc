import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceMark } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';

import { MARK_APPEARANCES } from './markAppearance';

export function MarkBadge({ mark }: { mark: AttendanceMark }): ReactElement {
  const { t } = useTranslation();
  const { icon, badgeTone } = MARK_APPEARANCES[mark];
  return <Badge icon={icon} tone={badgeTone} label={t(`attendance.marks.${mark}`)} />;
}
