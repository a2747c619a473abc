import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/useFormatters';

export function ChargeStatusBadge({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();

  if (charge.status === 'cancelled') {
    // Beside "Class on 4 January", "Cancelled" would read as a cancelled class.
    const isVisit = charge.chargeType === 'visit';
    return <Badge label={t(isVisit ? 'finance.charge.notCharged' : 'finance.charge.cancelled')} />;
  }
  if (charge.status === 'paid')
    return <Badge tone="success" icon="check" label={t('finance.paid')} />;
  if (charge.overdueDayCount > 0) {
    return (
      <Badge
        tone="error"
        icon="alert-circle"
        label={t('finance.overdueDays', { count: charge.overdueDayCount })}
      />
    );
  }
  return (
    <Badge
      tone="warning"
      icon="clock-outline"
      label={t('finance.charge.dueOn', { date: formatDayMonth(charge.dueDate) })}
    />
  );
}
