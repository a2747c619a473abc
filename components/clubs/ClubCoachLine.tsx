import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubCoachProfile } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { startCall } from '@/utils/calls';

interface ClubCoachLineProps {
  coach: ClubCoachProfile;
  /** Adds a call button. */
  contactPhone?: string | null;
}

export function ClubCoachLine({ coach, contactPhone }: ClubCoachLineProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Inline gap="md">
      <Avatar name={coach.displayName} photoUrl={coach.photoUrl} />
      <Stack fill gap="none">
        <Text variant="bodyBold">{coach.displayName}</Text>
        <Text variant="caption" tone="secondary">
          {t(`clubs.page.coachRoles.${coach.role}`)}
        </Text>
      </Stack>
      {contactPhone ? (
        <IconButton
          icon="phone-outline"
          variant="filled"
          label={t('common.call')}
          onPress={() => startCall(contactPhone)}
        />
      ) : null}
    </Inline>
  );
}
