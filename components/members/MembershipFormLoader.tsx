import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, MembershipDetails } from '@/api/generated/api.schemas';
import { useGetClub } from '@/api/generated/clubs';
import { useGetMembership } from '@/api/generated/memberships';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

export interface MembershipFormProps {
  header: ReactNode;
  membership: MembershipDetails;
  club: Club;
}

interface MembershipFormLoaderProps {
  title: string;
  membershipId: string;
  children: (formProps: MembershipFormProps) => ReactNode;
}

/** Loads a membership and its club for a form that changes the membership. */
export function MembershipFormLoader({
  title,
  membershipId,
  children,
}: MembershipFormLoaderProps): ReactElement {
  const { t } = useTranslation();
  const membershipQuery = useGetMembership(membershipId);
  const clubQuery = useGetClub(membershipQuery.data?.clubId ?? '');
  const header = (
    <Header
      title={title}
      subtitle={membershipQuery.data?.participantName}
      watermarkText={t('members.student.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={membershipQuery} skeleton={<FormSkeleton />}>
      {(membership) => (
        <ScreenLoader header={header} query={clubQuery} skeleton={<FormSkeleton />}>
          {(club) => children({ header, membership, club })}
        </ScreenLoader>
      )}
    </ScreenLoader>
  );
}
