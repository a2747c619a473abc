import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMembership } from '@/api/generated/memberships';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { MembershipActionList } from './MembershipActionList';

export function MembershipActions({ membershipId }: { membershipId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetMembership(membershipId);

  return (
    <>
      <SectionHeader title={t('members.actions.title')} />
      <QueryContent query={query} skeleton={<RowsSkeleton count={3} />}>
        {(membership) => <MembershipActionList membership={membership} />}
      </QueryContent>
    </>
  );
}
