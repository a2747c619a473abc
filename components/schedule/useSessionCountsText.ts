import { useTranslation } from 'react-i18next';

import type { SessionCounts } from '@/api/generated/api.schemas';
import { joinDetails } from '@/utils/text';

/** Returns a formatter for `14 students · 1 reported absence`. */
export function useSessionCountsText(): (counts: SessionCounts) => string {
  const { t } = useTranslation();
  return ({ studentCount, reportedAbsenceCount }) =>
    joinDetails(
      t('common.students', { count: studentCount }),
      reportedAbsenceCount > 0 && t('schedule.reportedAbsences', { count: reportedAbsenceCount }),
    );
}
