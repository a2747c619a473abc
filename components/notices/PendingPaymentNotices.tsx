import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPendingPaymentNotices } from '@/api/generated/payment-notices';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';

import { PaymentNoticeDecision } from './PaymentNoticeDecision';

/** Empty while no notice is pending. */
export function PendingPaymentNotices({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useListPendingPaymentNotices(clubId);

  return (
    <QueryContent query={query} skeleton={null}>
      {({ items }) =>
        items.length > 0 && (
          <Stack gap="sm">
            <SectionHeader title={t('notices.payment.pendingList')} />
            {items.map((notice) => (
              <PaymentNoticeDecision key={notice.id} notice={notice} />
            ))}
          </Stack>
        )
      }
    </QueryContent>
  );
}
