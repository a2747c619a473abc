import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Holiday } from '@/api/generated/api.schemas';
import { useDeleteHoliday } from '@/api/generated/schedule';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

export function HolidayRow({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const deleteHoliday = useDeleteHoliday();
  const range = formatDateRange(holiday.startDate, holiday.endDate);
  const removeLabel = t('schedule.holidays.remove', { range });

  function removeHoliday(): void {
    void runConfirmedAction({
      title: removeLabel,
      message: t('schedule.holidays.removeConsequence'),
      confirmLabel: t('common.remove'),
      runAction: () => deleteHoliday.mutateAsync({ id: holiday.id }),
      successMessage: t('schedule.holidays.removedToast'),
    });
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
          onPress={removeHoliday}
        />
      }
    />
  );
}
