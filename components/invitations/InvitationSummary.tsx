import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationPreview } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function InvitationSummary({ invitation }: { invitation: InvitationPreview }): ReactElement {
  const { t } = useTranslation();
  const { kind, club, participant } = invitation;

  return (
    <Card variant="dark">
      <Icon name={kind === 'coach' ? 'whistle' : 'human-male-child'} size={40} tone="accent" />
      <Text variant="headline" tone="onDark">
        {participant?.name ?? club?.name}
      </Text>
      {participant && club && (
        <Text variant="bodyBold" tone="onDark">
          {club.name}
        </Text>
      )}
      <Text tone="onDarkSecondary">{t(`invitations.${kind}.offer`)}</Text>
    </Card>
  );
}
