import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClubListing } from '@/api/generated/api.schemas';
import { ClubCover } from '@/components/clubs/ClubCover';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useActivityName } from '@/hooks/useActivityName';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export const COVER_SIZE = 92;
const MAX_ACTIVITY_COUNT = 2;

export function ClubSummary({ club }: { club: ClubListing }): ReactElement {
  const { t } = useTranslation();
  const { formatAgeRange, formatDistance } = useFormatters();
  const getActivityName = useActivityName();
  const isFree = club.lowestPriceMinor === 0;
  const priceUnit =
    club.format === 'individual' && club.priceUnit === 'visit' ? 'lesson' : club.priceUnit;

  return (
    <Inline gap="md" align="stretch">
      <ClubCover
        clubId={club.id}
        photoUrl={club.photoUrl}
        activityAreas={club.activityAreas}
        categories={club.categories}
        style={styles.cover}
      />
      <Stack fill gap="xs" justify="space-around">
        <Stack gap="none">
          <Text variant="button" numberOfLines={2} style={styles.name}>
            {club.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(
              ...club.categories.map((category) => t(`activities.categories.${category}`)),
              ...club.activityAreas.slice(0, MAX_ACTIVITY_COUNT).map(getActivityName),
              club.format === 'online' && t('activities.formats.online'),
              formatAgeRange(club.ageMin, club.ageMax),
            )}
          </Text>
        </Stack>
        <Inline wrap gap="xxs">
          {club.distanceMeters !== null && (
            <>
              <Icon name="map-marker-outline" size={15} tone="secondary" />
              <Text variant="caption" tone="secondary">
                {formatDistance(club.distanceMeters)}
              </Text>
            </>
          )}
          <Inline wrap gap="xs" align="baseline" justify="flex-end" style={styles.price}>
            {!isFree && (
              <Text variant="caption" tone="secondary">
                {t('discover.price.from')}
              </Text>
            )}
            <Text variant="button" tone="primary">
              {isFree
                ? t('discover.price.free')
                : formatMoney(club.lowestPriceMinor, club.currency)}
            </Text>
            {!isFree && (
              <Text variant="caption" tone="secondary">
                {t(`discover.price.${priceUnit}`)}
              </Text>
            )}
          </Inline>
        </Inline>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '29%',
    maxWidth: COVER_SIZE,
    minHeight: COVER_SIZE,
    borderRadius: RADIUS.control,
  },
  name: { letterSpacing: 0 },
  price: { flexGrow: 1, flexShrink: 1 },
});
