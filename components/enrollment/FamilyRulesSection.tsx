import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMyMemberships } from '@/api/generated/memberships';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';

import { FamilyMembershipCard } from './FamilyMembershipCard';

interface FamilyRulesSectionProps {
  /** Undefined lists the whole family. */
  participantId?: string;
  topContent: ReactNode;
}

export function FamilyRulesSection({
  participantId,
  topContent,
}: FamilyRulesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListMyMemberships();

  return (
    <ListContent
      query={query}
      listHeader={topContent}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon="file-sign"
          title={t('enrollment.rules.emptyTitle')}
          message={t('enrollment.rules.emptyMessage')}
          action={{
            label: t('common.findClub'),
            onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
          }}
          secondaryAction={{
            label: t('invitations.enterCode'),
            onPress: () => navigation.navigate('Invitation', {}),
          }}
        />
      }
      getItems={({ items }) =>
        items.filter((membership) => !participantId || membership.participantId === participantId)
      }
      keyExtractor={(membership) => membership.id}
      renderItem={(membership) => <FamilyMembershipCard membership={membership} />}
    />
  );
}
