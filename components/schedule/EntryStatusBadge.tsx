import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonStatus } from '@/api/generated/api.schemas';
import { Badge, type BadgeTone } from '@/components/ui/Badge';

const STATUS_TONES: Record<LessonStatus, BadgeTone> = {
  planned: 'neutral',
  held: 'success',
  missed: 'warning',
  cancelled: 'error',
};

export function EntryStatusBadge({ status }: { status: LessonStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`schedule.status.${status}`)} tone={STATUS_TONES[status]} />;
}
