import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCharge } from '@/api/generated/charges';
import { getGetChargeNoticeStateQueryKey } from '@/api/generated/payment-notices';
import type { ScreenProps } from '@/app/navigation/types';
import { ChargeDetailsContent } from '@/components/finance/ChargeDetailsContent';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FinanceSkeleton } from '@/components/finance/FinanceSkeleton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/utils/text';

export function ChargeScreen({ route, navigation }: ScreenProps<'Charge'>): ReactElement {
  const { t } = useTranslation();
  const { chargeId } = route.params;
  const queryClient = useQueryClient();
  const query = useGetCharge(chargeId);
  const { data } = query;

  return (
    <Screen
      header={
        <FinanceHeader
          title={t('finance.charge.title')}
          subtitle={joinDetails(data?.participantName, data?.clubName)}
        />
      }
      footer={
        data?.isCoach &&
        data.status === 'due' &&
        !data.isAwaitingConfirmation && (
          <Button
            label={t('finance.charge.markPaid')}
            onPress={() =>
              navigation.navigate('RecordPayment', {
                chargeId,
                membershipId: data.membershipId,
                amountMinor: data.remainingMinor,
              })
            }
          />
        )
      }
      query={query}
      onRefresh={() =>
        queryClient.refetchQueries({ queryKey: getGetChargeNoticeStateQueryKey(chargeId) })
      }
      skeleton={<FinanceSkeleton />}
    >
      {(charge) => <ChargeDetailsContent charge={charge} />}
    </Screen>
  );
}
