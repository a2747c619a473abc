import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { getListPaymentHistoryQueryKey, listPaymentHistory } from '@/api/generated/payments';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { PaymentRow } from './PaymentRow';

export function PaymentHistoryList({ finance }: { finance: MembershipFinance }): ReactElement {
  const { t } = useTranslation();
  const { query } = usePagedQuery({
    queryKey: getListPaymentHistoryQueryKey(finance.membershipId),
    fetchPage: (cursor, signal) =>
      listPaymentHistory(finance.membershipId, { cursor }, undefined, signal),
  });

  return (
    <ListContent
      query={query}
      skeleton={<RowsSkeleton showAvatar={false} />}
      emptyState={
        <EmptyState
          icon="cash-multiple"
          title={t('finance.history.noPayments')}
          message={t('finance.history.noPaymentsMessage')}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(payment) => payment.id}
      renderItem={(payment) => (
        <PaymentRow payment={payment} currency={finance.currency} canVoid={finance.isCoach} />
      )}
    />
  );
}
