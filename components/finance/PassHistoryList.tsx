import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { getListPassHistoryQueryKey, listPassHistory } from '@/api/generated/passes';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { PassCard } from './PassCard';

export function PassHistoryList({ finance }: { finance: MembershipFinance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query } = usePagedQuery({
    queryKey: getListPassHistoryQueryKey(finance.membershipId),
    fetchPage: (cursor, signal) =>
      listPassHistory(finance.membershipId, { cursor }, undefined, signal),
  });

  return (
    <ListContent
      query={query}
      skeleton={<RowsSkeleton showAvatar={false} />}
      emptyState={
        <EmptyState
          icon="ticket-confirmation-outline"
          title={t('finance.history.noPasses')}
          message={t('finance.history.noPassesMessage')}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(pass) => pass.id}
      renderItem={(pass) => (
        <PassCard
          pass={pass}
          today={finance.today}
          onPress={() => navigation.navigate('Pass', { passId: pass.id })}
        />
      )}
    />
  );
}
