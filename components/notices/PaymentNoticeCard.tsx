import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentNotice } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface PaymentNoticeCardProps {
  notice: PaymentNotice;
  /** The reader's actions. */
  children: ReactNode;
}

export function PaymentNoticeCard({ notice, children }: PaymentNoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const details = joinDetails(
    notice.chargeDescription,
    t(`finance.methods.${notice.method}`),
    formatDayMonth(notice.paymentDate),
  );

  return (
    <Card>
      <Inline wrap justify="space-between">
        <Text variant="headline">{formatMoney(notice.amountMinor, notice.currency)}</Text>
        <Badge tone="warning" icon="clock-outline" label={t('notices.payment.pending')} />
      </Inline>
      <Stack gap="xxs">
        <Text variant="bodyBold">{notice.participantName}</Text>
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
