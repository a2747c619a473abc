import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoachList } from '@/api/generated/api.schemas';
import { useListCoaches } from '@/api/generated/coaches';
import { InvitationsCard } from '@/components/invitations/InvitationsCard';
import { CoachRow } from '@/components/members/CoachRow';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useUserId } from '@/context/auth';

import type { ScreenProps } from '../navigation/types';

export function CoachesScreen({ route }: ScreenProps<'Coaches'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const userId = useUserId();
  const query = useListCoaches(clubId);

  function renderCoaches({ clubName, items }: CoachList): ReactElement {
    const isOwner = items.some((coach) => coach.role === 'owner' && coach.userId === userId);
    return (
      <>
        {items.map((coach) => (
          <CoachRow key={coach.userId} clubId={clubId} coach={coach} isViewedByOwner={isOwner} />
        ))}
        {isOwner ? (
          <InvitationsCard kind="coach" targetId={clubId} subjectName={clubName} />
        ) : (
          <Banner message={t('members.coaches.ownerOnly')} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('members.coaches.title')}
          subtitle={query.data?.clubName}
          watermarkText={t('members.coaches.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton count={2} />}
    >
      {renderCoaches}
    </Screen>
  );
}
