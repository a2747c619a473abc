import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { ACTIVITIES, ACTIVITY_KEYS } from '@/constants/activities';
import { useActivityName } from '@/hooks/useActivityName';

import { type FilterControlProps, toggleFilterValue } from './clubFilters';

const COLLAPSED_ACTIVITY_COUNT = 4;

/** The activities of the selected categories. A selected activity is always visible. */
export function ActivityFilter({
  filters: { categories, activityAreas = [] },
  onChange,
}: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const getActivityName = useActivityName();
  const [isExpanded, setIsExpanded] = useState(false);
  const activities = ACTIVITY_KEYS.filter(
    (activity) =>
      !categories ||
      categories.includes(ACTIVITIES[activity].category) ||
      activityAreas.includes(activity),
  );
  const visibleActivities = activities.filter(
    (activity, index) =>
      isExpanded || index < COLLAPSED_ACTIVITY_COUNT || activityAreas.includes(activity),
  );

  return (
    <FieldLayout label={t('discover.filters.activity')}>
      <ChipRow wrap>
        {visibleActivities.map((activity) => (
          <Chip
            key={activity}
            icon={ACTIVITIES[activity].icon}
            label={getActivityName(activity)}
            selected={activityAreas.includes(activity)}
            onPress={() => onChange({ activityAreas: toggleFilterValue(activityAreas, activity) })}
          />
        ))}
        {visibleActivities.length < activities.length && (
          <Chip
            label={t('common.showMore')}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </FieldLayout>
  );
}
