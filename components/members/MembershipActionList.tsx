import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipDetails } from '@/api/generated/api.schemas';
import { useUpdateMembership } from '@/api/generated/memberships';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { MembershipStatusBadge } from './MembershipStatusBadge';

export function MembershipActionList({
  membership,
}: {
  membership: MembershipDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const updateMembership = useUpdateMembership();
  const routeParams = { membershipId: membership.id };

  function changeStatus(status: 'paused' | 'left'): Promise<void> {
    const action = status === 'left' ? 'end' : 'pause';
    return runConfirmedAction({
      title: t(`members.${action}.title`),
      message: t(`members.${action}.message`, { name: membership.participantName }),
      confirmLabel: t(`members.actions.${action}`),
      destructive: status === 'left',
      runAction: () => updateMembership.mutateAsync({ id: membership.id, data: { status } }),
      successMessage: t(`members.${action}.done`),
    });
  }

  return (
    <Stack gap="sm">
      <Inline>
        <MembershipStatusBadge membership={membership} />
      </Inline>
      {membership.unclaimedStudent && (
        <Row
          icon="pencil-outline"
          title={t('members.actions.edit')}
          onPress={() => navigation.navigate('StudentEditor', routeParams)}
        />
      )}
      {membership.status === 'active' && (
        <Row
          icon="pause-circle-outline"
          title={t('members.actions.pause')}
          showChevron={false}
          disabled={updateMembership.isPending}
          onPress={() => changeStatus('paused')}
        />
      )}
      {membership.canResume && (
        <Row
          icon="play-circle-outline"
          title={t('members.actions.resume')}
          onPress={() => navigation.navigate('ResumeMembership', routeParams)}
        />
      )}
      {membership.status !== 'left' && (
        <>
          <Row
            icon="swap-horizontal"
            title={t('members.actions.transfer')}
            onPress={() => navigation.navigate('TransferMembership', routeParams)}
          />
          <Row
            icon="account-multiple-plus-outline"
            title={t('members.actions.addGroup')}
            onPress={() => navigation.navigate('AddMembership', routeParams)}
          />
          <Row
            icon="exit-to-app"
            title={t('members.actions.end')}
            titleTone="error"
            showChevron={false}
            disabled={updateMembership.isPending}
            onPress={() => changeStatus('left')}
          />
        </>
      )}
    </Stack>
  );
}
