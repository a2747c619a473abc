import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import type { SelectOption } from '@/components/ui/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** The option value for a membership without a group. */
export const INDIVIDUAL_LESSONS = 'individual';

export function convertToGroupId(optionValue: string): string | null {
  return optionValue === INDIVIDUAL_LESSONS ? null : optionValue;
}

interface GroupOptions {
  /** Every group that a family can apply to, full ones included. */
  applicantOptions: SelectOption<string>[];
  /** Where a coach can put a student. Individual lessons need no published offer. */
  coachOptions: SelectOption<string>[];
}

export function useGroupOptions(groups: Group[]): GroupOptions {
  const { t } = useTranslation();
  const { formatAgeRange } = useFormatters();
  const { formatPriceUnit } = useGroupFormatters();

  function createOption(group: Group): SelectOption<string> {
    const { remainingCapacity } = group;
    return {
      value: group.id,
      label: group.name,
      description: joinDetails(
        formatAgeRange(group.ageMin, group.ageMax),
        `${formatMoney(group.priceMinor, group.currency)} ${formatPriceUnit(group)}`,
        remainingCapacity === 0 && t('enrollment.groupFull'),
        remainingCapacity ? t('enrollment.spotsLeft', { count: remainingCapacity }) : null,
      ),
    };
  }

  return {
    applicantOptions: groups.map(createOption),
    coachOptions: [
      ...groups
        .filter((group) => group.groupType === 'group')
        .map((group) => ({ ...createOption(group), disabled: group.remainingCapacity === 0 })),
      { value: INDIVIDUAL_LESSONS, label: t('common.individualLessons') },
    ],
  };
}
