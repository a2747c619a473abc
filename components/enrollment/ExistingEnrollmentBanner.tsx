import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, Participant } from '@/api/generated/api.schemas';
import { useListMyApplications } from '@/api/generated/applications';
import { useListMyMemberships } from '@/api/generated/memberships';
import { Banner } from '@/components/ui/Banner';

interface ExistingEnrollmentBannerProps {
  participant: Participant;
  group: Group;
}

/** Warns before signing that `participant` has a membership or a pending application in `group`. */
export function ExistingEnrollmentBanner({
  participant: { id, name },
  group,
}: ExistingEnrollmentBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const membershipGroupId = group.groupType === 'individual' ? null : group.id;
  const isMember = useListMyMemberships().data?.items.some(
    ({ participantId, clubId, groupId, status }) =>
      participantId === id &&
      clubId === group.clubId &&
      groupId === membershipGroupId &&
      status !== 'left',
  );
  const hasPendingApplication = useListMyApplications().data?.items.some(
    ({ participantId, groupId, status }) =>
      participantId === id && groupId === group.id && status === 'pending',
  );

  if (!isMember && !hasPendingApplication) return null;
  const messageKey = isMember ? 'alreadyEnrolled' : 'alreadyApplied';
  return <Banner tone="warning" message={t(`enrollment.apply.${messageKey}`, { name })} />;
}
