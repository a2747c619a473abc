import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationPreview, StudentClaim } from '@/api/generated/api.schemas';
import { useAcceptInvitation, usePreviewInvitation } from '@/api/generated/invitations';
import { useListParticipants } from '@/api/generated/participants';
import { refreshTokens } from '@/api/tokenRefresh';
import { Confirmation } from '@/components/ui/Confirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useSelectedClub } from '@/context/selectedClub';
import { useNotificationPermissionPrompt } from '@/hooks/useNotificationPermissionPrompt';
import { showErrorToast } from '@/utils/toast';

import { InvitationAcceptForm } from './InvitationAcceptForm';
import { StudentClaimForm } from './StudentClaimForm';

interface InvitationAcceptanceProps {
  code: string;
  onEnterOtherCode: () => void;
}

export function InvitationAcceptance({
  code,
  onEnterOtherCode,
}: InvitationAcceptanceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectClub } = useSelectedClub();
  const promptForNotifications = useNotificationPermissionPrompt();
  // Each request counts as an attempt, and one after acceptance would fail, so none is automatic.
  const query = usePreviewInvitation(
    { code },
    { query: { staleTime: 'static', gcTime: 0, meta: { skipsPersistence: true } } },
  );
  const participantsQuery = useListParticipants();
  const acceptInvitation = useAcceptInvitation({
    mutation: {
      // The new role reaches the tabs in the next access token.
      // The invitation is accepted even if this refresh fails.
      onSuccess: () => refreshTokens().catch(() => showErrorToast(t('invitations.roleDelayed'))),
      onError: () => void query.refetch(),
    },
  });
  const header = (
    <Header
      title={t('invitations.title')}
      subtitle={query.data && t('invitations.from', { name: query.data.inviterName })}
      watermarkText={t('invitations.watermark')}
    />
  );

  async function submitCode(claim?: StudentClaim): Promise<void> {
    await acceptInvitation.mutateAsync({ data: { code, claim } });
    if (query.data?.kind === 'coach' && query.data.club) selectClub(query.data.club.id);
    void promptForNotifications();
  }

  function renderForm(invitation: InvitationPreview): ReactElement {
    const formProps = { header, invitation, onAccept: submitCode };
    const { kind, club } = invitation;
    if (kind !== 'student' || !club) return <InvitationAcceptForm {...formProps} />;
    return (
      <ScreenLoader header={header} query={participantsQuery} skeleton={<FormSkeleton />}>
        {({ items }) => <StudentClaimForm {...formProps} rules={club} participants={items} />}
      </ScreenLoader>
    );
  }

  if (acceptInvitation.isSuccess && query.data) {
    const { kind } = query.data;
    const screen = kind === 'coach' ? 'Manage' : 'MyClasses';
    return (
      <Screen header={header}>
        <Confirmation
          title={t('invitations.acceptedTitle')}
          message={t(`invitations.${kind}.accepted`)}
          action={{
            label: t('common.continue'),
            onPress: () => navigation.navigate('Home', { screen }, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  if (query.error?.status === 422) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="link-variant-off"
          title={t('invitations.invalidTitle')}
          message={query.error.message}
          action={{ label: t('invitations.otherCode'), onPress: onEnterOtherCode }}
        />
      </Screen>
    );
  }
  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {renderForm}
    </ScreenLoader>
  );
}
