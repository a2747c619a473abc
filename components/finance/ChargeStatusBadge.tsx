import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/useFormatters';

export function ChargeStatusBadge({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();

  if (charge.status === 'cancelled') return <Badge label={t('finance.charge.cancelled')} />;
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
