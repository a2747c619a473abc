import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MyClub } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { joinDetails } from '@/utils/text';

import { ClubCover } from './ClubCover';

interface MyClubCardProps {
  club: MyClub;
  onPress: () => void;
}

export function MyClubCard({ club, onPress }: MyClubCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <Inline gap="md" align="flex-start">
        <ClubCover
          clubId={club.id}
          photoUrl={club.coverUrl}
          activityAreas={club.activityAreas}
          categories={club.categories}
          style={styles.cover}
        />
        <Stack fill gap="xxs">
          <Text variant="section" numberOfLines={2}>
            {club.name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {club.address || t('clubs.noAddress')}
          </Text>
          <Text variant="captionBold">
            {joinDetails(
              club.groupCount > 0 && t('clubs.groupCount', { count: club.groupCount }),
              t('common.students', { count: club.activeMemberCount }),
            )}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap gap="xs">
        <Badge
          tone={club.published ? 'success' : 'neutral'}
          label={t(club.published ? 'clubs.published' : 'clubs.unpublished')}
        />
        {club.completion.requiredSteps.length > 0 && (
          <Badge tone="warning" label={t('clubs.completion.requiredTitle')} />
        )}
        {club.pendingApplicationCount > 0 && (
          <Badge
            tone="primary"
            label={t('clubs.applicationCount', { count: club.pendingApplicationCount })}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 84, height: 84, borderRadius: RADIUS.control },
});
