import { Image } from 'expo-image';
import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Club } from '@/api/generated/api.schemas';
import { Inline } from '@/components/ui/Inline';
import { PlaceholderImage } from '@/components/ui/PlaceholderImage';
import { Text } from '@/components/ui/Text';
import { getClubIcon } from '@/constants/activities';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { useActivityName } from '@/hooks/useActivityName';
import { useAppTheme } from '@/hooks/useAppTheme';
import { joinDetails } from '@/utils/text';

const HEIGHT_TO_WIDTH_RATIO = 0.7;
const MAX_PHOTO_HEIGHT = 360;
const TOP_BAR_HEIGHT = 64;
const LONG_NAME_LENGTH = 30;

/** The photo carousel of the club page, under the club's name. */
export function ClubHero({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { Pager } = useAdapters();
  const getActivityName = useActivityName();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  const [pageIndex, setPageIndex] = useState(0);

  const photoCount = club.photos.length;
  const photoHeight = Math.min(width * HEIGHT_TO_WIDTH_RATIO, MAX_PHOTO_HEIGHT);
  const summary = joinDetails(
    ...club.categories.slice(0, 1).map((category) => t(`activities.categories.${category}`)),
    ...club.activityAreas.slice(0, 2).map(getActivityName),
    t(`activities.formats.${club.format}`),
  );

  return (
    <View
      style={[
        styles.hero,
        { minHeight: insets.top + photoHeight, paddingTop: insets.top + TOP_BAR_HEIGHT },
      ]}
    >
      <PlaceholderImage
        icon={getClubIcon(club)}
        seed={club.id}
        iconSize={photoHeight * 0.4}
        style={[
          StyleSheet.absoluteFill,
          { paddingTop: insets.top, paddingBottom: photoHeight / 4 },
        ]}
      />
      {photoCount > 0 && (
        <Pager onPageChange={setPageIndex} style={StyleSheet.absoluteFill}>
          {club.photos.map((photo, index) => (
            <Image
              key={photo.id}
              accessible
              accessibilityLabel={t('photos.position', { position: index + 1, total: photoCount })}
              source={{ uri: photo.url }}
              placeholder={{ uri: photo.thumbnailUrl }}
              placeholderContentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Pager>
      )}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.darkSurface} stopOpacity={0.45} />
              <Stop offset="0.3" stopColor={colors.darkSurface} stopOpacity={0} />
              <Stop offset="0.45" stopColor={colors.darkSurface} stopOpacity={0.05} />
              <Stop offset="0.72" stopColor={colors.darkSurface} stopOpacity={0.58} />
              <Stop offset="1" stopColor={colors.darkSurface} stopOpacity={0.92} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.overlay, styles.caption]}>
        <Text
          role="heading"
          variant={club.name.length > LONG_NAME_LENGTH ? 'headline' : 'title'}
          tone="onDark"
        >
          {club.name}
        </Text>
        <Inline align="flex-end" gap="md">
          <Text tone="onDark" style={styles.summary}>
            {summary}
          </Text>
          {photoCount > 1 && (
            <Text
              variant="caption"
              tone="onDark"
            >{`${Math.min(pageIndex + 1, photoCount)} / ${photoCount}`}</Text>
          )}
        </Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  overlay: { pointerEvents: 'none' },
  caption: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  summary: { flex: 1 },
});
