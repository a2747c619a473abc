import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawAbsenceNotice } from '@/api/generated/absence-notices';
import type { AbsenceNotice } from '@/api/generated/api.schemas';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { Banner } from '@/components/ui/Banner';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

export function AbsenceNoticeBanner({ notice }: { notice: AbsenceNotice }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const confirm = useConfirm();
  const withdrawAbsenceNotice = useWithdrawAbsenceNotice(FAILURE_TOAST_OPTIONS);
  const dates = formatDateRange(notice.startDate, notice.endDate);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.absence.withdrawTitle'),
      message: t('notices.absence.withdrawMessage', { dates }),
      confirmLabel: t('notices.withdraw'),
    });
    if (isConfirmed) withdrawAbsenceNotice.mutate({ id: notice.id });
  }

  return (
    <Banner
      icon="account-clock-outline"
      title={t('notices.absence.reported')}
      message={joinDetails(dates, notice.reason)}
      action={{ label: t('notices.withdraw'), onPress: () => void confirmWithdrawal() }}
    />
  );
}
