import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberBalance } from '@/api/generated/api.schemas';
import { useListBalances } from '@/api/generated/finance';
import type { ScreenProps } from '@/app/navigation/types';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { MemberAmountRow } from '@/components/finance/MemberAmountRow';
import { StudentSearchEmptyState } from '@/components/students/StudentSearchEmptyState';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import type { Tone } from '@/constants/colors';
import { formatMoney } from '@/utils/money';
import { joinDetails, matchesSearchText } from '@/utils/text';

function matchesSearch({ participantName, groupName }: MemberBalance, searchText: string): boolean {
  return matchesSearchText(joinDetails(participantName, groupName), searchText);
}

function getBalanceTone(balanceMinor: number): Tone {
  if (balanceMinor === 0) return 'secondary';
  return balanceMinor > 0 ? 'success' : 'default';
}

export function BalancesScreen({ route, navigation }: ScreenProps<'Balances'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useListBalances(clubId);
  const [searchText, setSearchText] = useState('');

  return (
    <ListScreen
      header={
        <FinanceHeader
          title={t('finance.club.balances')}
          subtitle={query.data && t('common.students', { count: query.data.items.length })}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
      listHeader={
        query.data?.items.length !== 0 && (
          <SearchInput
            label={t('finance.club.searchStudents')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      emptyState={
        searchText ? (
          <StudentSearchEmptyState onClear={() => setSearchText('')} />
        ) : (
          <EmptyState
            icon="account-group-outline"
            title={t('finance.club.noStudents')}
            message={t('students.roster.emptyMessage')}
            action={{
              label: t('finance.club.addStudent'),
              onPress: () => navigation.navigate('AddStudent', { clubId }),
            }}
          />
        )
      }
      getItems={({ items, currency }) =>
        items
          .filter((member) => matchesSearch(member, searchText))
          .map((member) => ({ member, currency }))
      }
      keyExtractor={({ member }) => member.membershipId}
      renderItem={({ member, currency }) => (
        <MemberAmountRow
          member={member}
          amount={formatMoney(member.balanceMinor, currency)}
          tone={getBalanceTone(member.balanceMinor)}
        >
          {member.debtMinor > 0 && (
            <Badge
              tone="error"
              label={t('finance.debtAmount', { amount: formatMoney(member.debtMinor, currency) })}
            />
          )}
        </MemberAmountRow>
      )}
    />
  );
}
