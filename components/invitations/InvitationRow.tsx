import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/api/generated/api.schemas';
import { useRevokeInvitation } from '@/api/generated/invitations';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth, formatTime } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const revokeInvitation = useRevokeInvitation();
  const { id, createdAt, expiresAt } = invitation;

  function confirmRevocation(): Promise<void> {
    return runConfirmedAction({
      title: t('invitations.revoke.title'),
      message: t('invitations.revoke.message'),
      confirmLabel: t('invitations.revoke.action'),
      runAction: () => revokeInvitation.mutateAsync({ id }),
      successMessage: t('invitations.revoke.done'),
    });
  }

  return (
    <Row
      title={t('invitations.createdAt', {
        date: formatDayMonth(getDateInZone(createdAt)),
        time: formatTime(createdAt),
      })}
      subtitle={t('invitations.validUntil', { date: formatDayMonth(getDateInZone(expiresAt)) })}
      actions={
        <IconButton
          icon="link-variant-off"
          tone="error"
          label={t('invitations.revoke.action')}
          disabled={revokeInvitation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
