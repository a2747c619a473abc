import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Holiday } from '@/api/generated/api.schemas';
import { useDeleteHoliday } from '@/api/generated/schedule';
import { createToastOptions } from '@/components/schedule/toastOptions';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

export function HolidayRow({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const confirm = useConfirm();
  const deleteHoliday = useDeleteHoliday(createToastOptions(t('schedule.holidays.removedToast')));
  const range = formatDateRange(holiday.startDate, holiday.endDate);
  const removeLabel = t('schedule.holidays.remove', { range });

  async function removeHoliday(): Promise<void> {
    const isConfirmed = await confirm({
      title: removeLabel,
      message: t('schedule.holidays.removeConsequence'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) deleteHoliday.mutate({ id: holiday.id });
  }

  return (
    <Row
      icon="beach"
      title={range}
      subtitle={joinDetails(holiday.groupName ?? t('schedule.allGroups'), holiday.reason)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={removeLabel}
          disabled={deleteHoliday.isPending}
          onPress={() => void removeHoliday()}
        />
      }
    />
  );
}
