import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { getListChargeHistoryQueryKey, listChargeHistory } from '@/api/generated/charges';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { ChargeRow } from './ChargeRow';

export function ChargeHistoryList({ finance }: { finance: MembershipFinance }): ReactElement {
  const { t } = useTranslation();
  const { query } = usePagedQuery({
    queryKey: getListChargeHistoryQueryKey(finance.membershipId),
    fetchPage: (cursor, signal) =>
      listChargeHistory(finance.membershipId, { cursor }, undefined, signal),
  });

  return (
    <ListContent
      query={query}
      skeleton={<RowsSkeleton showAvatar={false} />}
      emptyState={
        <EmptyState
          icon="receipt-text-outline"
          title={t('finance.history.noCharges')}
          message={t('finance.history.noChargesMessage')}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(charge) => charge.id}
      renderItem={(charge) => <ChargeRow charge={charge} units={finance} />}
    />
  );
}
