import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Club } from '@/api/generated/api.schemas';
import { Inline } from '@/components/ui/Inline';
import { PlaceholderImage } from '@/components/ui/PlaceholderImage';
import { Text } from '@/components/ui/Text';
import { getClubIcon } from '@/constants/activities';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { useActivityName } from '@/hooks/useActivityName';
import { joinDetails } from '@/utils/text';

import { PhotoScrim } from './PhotoScrim';

const HEIGHT_TO_WIDTH_RATIO = 0.42;
const MAX_UNCOVERED_HEIGHT = 240;
/** Gives white text a contrast of 4.5 over a white photo. */
const CAPTION_SCRIM_OPACITY = 0.6;
const AVERAGE_TITLE_CHARACTER_WIDTH = 16.5;

/** The photo carousel of the club page, under the club's name. */
export function ClubHero({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const { Pager } = useAdapters();
  const getActivityName = useActivityName();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  const photoCount = club.photos.length;
  const uncoveredHeight = Math.min(width * HEIGHT_TO_WIDTH_RATIO, MAX_UNCOVERED_HEIGHT);
  const fitsOneLine = club.name.length * AVERAGE_TITLE_CHARACTER_WIDTH < width - 2 * SCREEN_PADDING;
  const summary = joinDetails(
    ...club.categories.slice(0, 1).map((category) => t(`activities.categories.${category}`)),
    ...club.activityAreas.slice(0, 2).map(getActivityName),
    t(`activities.formats.${club.format}`),
  );

  return (
    <View>
      <PlaceholderImage
        icon={getClubIcon(club)}
        seed={club.id}
        iconSize={uncoveredHeight * 0.7}
        style={[
          StyleSheet.absoluteFill,
          styles.placeholder,
          { paddingTop: insets.top + uncoveredHeight * 0.3 },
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
      <View style={[styles.overlay, { height: insets.top + uncoveredHeight }]}>
        <PhotoScrim opacities={[0.5, 0, 0]} />
      </View>
      <View style={[styles.overlay, styles.captionGradient]}>
        <PhotoScrim opacities={[0, CAPTION_SCRIM_OPACITY]} />
      </View>
      <View style={[styles.overlay, styles.caption]}>
        <PhotoScrim opacities={[CAPTION_SCRIM_OPACITY, 0.82, 0.92]} />
        <Text role="heading" variant={fitsOneLine ? 'title' : 'headline'} tone="onDark">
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
  placeholder: { justifyContent: 'flex-start' },
  overlay: { pointerEvents: 'none' },
  captionGradient: { height: 2 * SPACING.xl },
  caption: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
  },
  summary: { flex: 1 },
});
