import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { useGetFamilyFinance } from '@/api/generated/finance';
import type { TabScreenProps } from '@/app/navigation/types';
import { FamilyTotalRow } from '@/components/finance/FamilyTotalRow';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FinanceSkeleton } from '@/components/finance/FinanceSkeleton';
import { FinanceSummary } from '@/components/finance/FinanceSummary';
import { MembershipSwitcherSheet } from '@/components/finance/MembershipSwitcherSheet';
import { InboxButton } from '@/components/notifications/InboxButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { joinDetails, shortenParticipantName } from '@/utils/text';

/** Prefers the largest debt, then the largest unpaid amount, then the server's order. */
function findDefaultMembership(memberships: MembershipFinance[]): MembershipFinance | undefined {
  const [largestDebtMembership] = memberships
    .filter((finance) => finance.balanceMinor < 0)
    .sort(
      (first, second) =>
        second.debtMinor - first.debtMinor || first.balanceMinor - second.balanceMinor,
    );
  return largestDebtMembership ?? memberships[0];
}

export function PaymentsScreen({ navigation }: TabScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetFamilyFinance();
  const [selectedId, setSelectedId] = useState<string>();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  const memberships = query.data?.memberships ?? [];
  const finance =
    memberships.find(({ membershipId }) => membershipId === selectedId) ??
    findDefaultMembership(memberships);
  const familyNames = [...new Set(memberships.map(({ participantName }) => participantName))];
  const openSwitcher = memberships.length > 1 ? () => setIsSwitcherVisible(true) : undefined;

  return (
    <Screen
      header={
        <FinanceHeader
          title={t('common.tabs.payments')}
          subtitle={
            finance &&
            joinDetails(
              shortenParticipantName(finance.participantName, familyNames),
              finance.clubName,
            )
          }
          onSubtitlePress={openSwitcher}
          actions={<InboxButton />}
        />
      }
      query={query}
      skeleton={<FinanceSkeleton />}
    >
      {({ totals }) =>
        finance ? (
          <>
            {openSwitcher && <FamilyTotalRow totals={totals} onPress={openSwitcher} />}
            <FinanceSummary finance={finance} />
            <MembershipSwitcherSheet
              visible={isSwitcherVisible}
              onDismiss={() => setIsSwitcherVisible(false)}
              memberships={memberships}
              value={finance.membershipId}
              onChange={setSelectedId}
            />
          </>
        ) : (
          <EmptyState
            icon="wallet-outline"
            title={t('finance.family.emptyTitle')}
            message={t('finance.family.emptyMessage')}
            action={{
              label: t('common.findClub'),
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        )
      }
    </Screen>
  );
}
