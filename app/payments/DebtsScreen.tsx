import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDebts } from '@/api/generated/finance';
import type { ScreenProps } from '@/app/navigation/types';
import { DebtorCard } from '@/components/finance/DebtorCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function DebtsScreen({ route, navigation }: ScreenProps<'Debts'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useListDebts(clubId);
  const { data } = query;
  const subtitle = data?.items.length
    ? joinDetails(
        formatMoney(data.debtMinor, data.currency),
        t('common.students', { count: data.items.length }),
      )
    : undefined;

  return (
    <ListScreen
      header={
        <Header
          title={t('finance.debts')}
          subtitle={subtitle}
          watermarkText={t('finance.club.debtsWatermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
      emptyState={
        <EmptyState
          icon="check-decagram-outline"
          title={t('finance.club.noDebts')}
          message={t('finance.club.noDebtsMessage')}
          action={{
            label: t('finance.club.balances'),
            onPress: () => navigation.navigate('Balances', { clubId }),
          }}
        />
      }
      getItems={({ items, currency }) => items.map((debtor) => ({ debtor, currency }))}
      keyExtractor={({ debtor }) => debtor.membershipId}
      renderItem={(item) => <DebtorCard {...item} />}
    />
  );
}
