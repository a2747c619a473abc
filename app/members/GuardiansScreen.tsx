import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuardianList } from '@/api/generated/api.schemas';
import { useListGuardians } from '@/api/generated/guardians';
import { InvitationsCard } from '@/components/invitations/InvitationsCard';
import { GuardianRow } from '@/components/members/GuardianRow';
import { Header } from '@/components/ui/Header';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useUserId } from '@/context/auth';

import type { ScreenProps } from '../navigation/types';

export function GuardiansScreen({ route }: ScreenProps<'Guardians'>): ReactElement {
  const { t } = useTranslation();
  const { participantId } = route.params;
  const userId = useUserId();
  const query = useListGuardians(participantId);

  function renderGuardians({ participantName, items }: GuardianList): ReactElement {
    const isPrimary = items.some((guardian) => guardian.isPrimary && guardian.userId === userId);
    return (
      <>
        {items.map((guardian) => (
          <GuardianRow
            key={guardian.userId}
            participantId={participantId}
            guardian={guardian}
            canRemove={!guardian.isPrimary && (isPrimary || guardian.userId === userId)}
          />
        ))}
        {isPrimary && (
          <InvitationsCard kind="guardian" targetId={participantId} subjectName={participantName} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('members.guardians.title')}
          subtitle={query.data?.participantName}
          watermarkText={t('members.guardians.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton count={2} />}
    >
      {renderGuardians}
    </Screen>
  );
}
