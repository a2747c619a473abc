import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClubFinance } from '@/api/generated/finance';
import { getListPendingPaymentNoticesQueryKey } from '@/api/generated/payment-notices';
import type { ScreenProps } from '@/app/navigation/types';
import { ClubFinanceContent } from '@/components/finance/ClubFinanceContent';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FinanceSkeleton } from '@/components/finance/FinanceSkeleton';
import { Screen } from '@/components/ui/Screen';

export function ClubFinanceScreen({ route }: ScreenProps<'ClubFinance'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const queryClient = useQueryClient();
  const query = useGetClubFinance(clubId);

  return (
    <Screen
      header={<FinanceHeader title={t('finance.title')} subtitle={query.data?.clubName} />}
      query={query}
      onRefresh={() =>
        queryClient.refetchQueries({ queryKey: getListPendingPaymentNoticesQueryKey(clubId) })
      }
      skeleton={<FinanceSkeleton />}
    >
      {(finance) => <ClubFinanceContent clubId={clubId} finance={finance} />}
    </Screen>
  );
}
