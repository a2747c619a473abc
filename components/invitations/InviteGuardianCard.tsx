import type { ReactElement } from 'react';

import { useGetMembership } from '@/api/generated/memberships';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { joinDetails } from '@/utils/text';

import { InvitationsCard } from './InvitationsCard';

/** Invites the family of a student without an account. */
export function InviteGuardianCard({ membershipId }: { membershipId: string }): ReactElement {
  const query = useGetMembership(membershipId);
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton count={1} />}>
      {({ unclaimedStudent, clubName, participantName }) =>
        unclaimedStudent && (
          <InvitationsCard
            kind="student"
            targetId={membershipId}
            subjectName={joinDetails(clubName, participantName)}
          />
        )
      }
    </QueryContent>
  );
}
