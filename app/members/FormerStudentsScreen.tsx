import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getListFormerStudentsQueryKey, listFormerStudents } from '@/api/generated/memberships';
import { MembershipStatusBadge } from '@/components/members/MembershipStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import type { ScreenProps } from '../navigation/types';

export function FormerStudentsScreen({
  route,
  navigation,
}: ScreenProps<'FormerStudents'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const { query } = usePagedQuery({
    queryKey: getListFormerStudentsQueryKey(clubId),
    fetchPage: (cursor, signal) => listFormerStudents(clubId, { cursor }, undefined, signal),
  });

  return (
    <ListScreen
      header={
        <Header
          title={t('members.former.title')}
          subtitle={t('members.former.subtitle')}
          watermarkText={t('members.student.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
      emptyState={
        <EmptyState
          icon="account-clock-outline"
          title={t('members.former.emptyTitle')}
          message={t('members.former.emptyMessage')}
          action={{
            label: t('members.former.openRoster'),
            onPress: () => navigation.popTo('Roster', { clubId }),
          }}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(membership) => membership.id}
      renderItem={(membership) => (
        <Row
          title={membership.participantName}
          subtitle={membership.groupName ?? t('common.individualLessons')}
          leading={<Avatar name={membership.participantName} />}
          onPress={() => navigation.navigate('Student', { membershipId: membership.id })}
        >
          <MembershipStatusBadge membership={membership} />
        </Row>
      )}
    />
  );
}
