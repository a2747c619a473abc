import { useTranslation } from 'react-i18next';

import type { Group, PassType } from '@/api/generated/api.schemas';
import { joinDetails } from '@/utils/text';

interface GroupFormatters {
  /** `per month`, `per visit` or `per lesson` */
  formatPriceUnit: (group: Pick<Group, 'groupType' | 'priceUnit'>) => string;
  /** `8 visits · 30 days` */
  formatPassTerms: (passType: PassType) => string;
}

export function useGroupFormatters(): GroupFormatters {
  const { t } = useTranslation();

  return {
    formatPriceUnit: ({ groupType, priceUnit }) => {
      if (groupType === 'individual') return t('common.perLesson');
      return t(priceUnit === 'month' ? 'common.perMonth' : 'common.perVisit');
    },
    formatPassTerms: ({ visits, validDays }) =>
      joinDetails(
        visits === null ? t('clubs.passTypes.unlimited') : t('common.visits', { count: visits }),
        t('common.days', { count: validDays }),
      ),
  };
}
