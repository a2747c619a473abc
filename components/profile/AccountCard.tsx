import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated/api.schemas';
import { ProfilePhotoPicker } from '@/components/photos/ProfilePhotoPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPhone } from '@/utils/phone';

interface AccountCardProps {
  user: User;
}

export function AccountCard({ user }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <ProfilePhotoPicker name={user.displayName} photoUrl={user.photoUrl} />
          <Stack fill gap="xxs">
            <Text variant="section" numberOfLines={3}>
              {user.displayName}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
            {user.phone ? (
              <Text variant="caption" tone="secondary">
                {formatPhone(user.phone)}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        <Button
          compact
          variant="secondary"
          icon="pencil-outline"
          label={t('profile.details.edit')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Stack>
    </Card>
  );
}
