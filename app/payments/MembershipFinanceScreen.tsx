import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMembershipFinance } from '@/api/generated/finance';
import type { ScreenProps } from '@/app/navigation/types';
import { CoachFinanceActions } from '@/components/finance/CoachFinanceActions';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FinanceSkeleton } from '@/components/finance/FinanceSkeleton';
import { FinanceSummary } from '@/components/finance/FinanceSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/utils/text';

export function MembershipFinanceScreen({
  route,
  navigation,
}: ScreenProps<'MembershipFinance'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const query = useGetMembershipFinance(membershipId);
  const { data } = query;

  return (
    <Screen
      header={
        <FinanceHeader
          title={t('common.tabs.payments')}
          subtitle={
            data &&
            joinDetails(data.participantName, data.isCoach ? data.group?.name : data.clubName)
          }
        />
      }
      footer={
        data?.isCoach && (
          <Button
            label={t('finance.payment.record')}
            onPress={() =>
              navigation.navigate('RecordPayment', {
                membershipId,
                amountMinor: Math.max(0, -data.balanceMinor),
              })
            }
          />
        )
      }
      query={query}
      skeleton={<FinanceSkeleton />}
    >
      {(finance) => (
        <FinanceSummary
          finance={finance}
          actions={finance.isCoach && <CoachFinanceActions finance={finance} />}
        />
      )}
    </Screen>
  );
}
