import { useTranslation } from 'react-i18next';

import type { ScheduleGroup } from '@/api/generated/api.schemas';
import type { SelectOption } from '@/components/ui/types';

export const ALL_GROUPS = 'all';

export function useGroupFilterOptions(groups: readonly ScheduleGroup[]): SelectOption<string>[] {
  const { t } = useTranslation();
  return [
    { value: ALL_GROUPS, label: t('schedule.allGroups') },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
