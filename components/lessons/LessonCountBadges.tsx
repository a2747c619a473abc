import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonCounts } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';

const COUNT_BADGES = [
  { countName: 'heldCount', tone: 'success' },
  { countName: 'missedCount', tone: 'warning' },
  { countName: 'plannedCount', tone: 'neutral' },
  { countName: 'unscheduledCount', tone: 'primary' },
] as const;

export function LessonCountBadges({ counts }: { counts: LessonCounts }): ReactElement[] {
  const { t } = useTranslation();
  return COUNT_BADGES.filter(({ countName }) => counts[countName] > 0).map(
    ({ countName, tone }) => (
      <Badge
        key={countName}
        tone={tone}
        label={t(`lessons.counts.${countName}`, { value: counts[countName] })}
      />
    ),
  );
}
