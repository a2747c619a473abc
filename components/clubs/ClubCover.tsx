import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PlaceholderImage } from '@/components/ui/PlaceholderImage';
import { getClubIcon } from '@/constants/activities';

interface ClubCoverProps {
  clubId: string;
  photoUrl: string | null;
  activityAreas: string[];
  categories: string[];
  iconSize?: number;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** The placeholder stays visible while the photo loads and when it fails to load. */
export function ClubCover({
  clubId,
  photoUrl,
  iconSize,
  style,
  ...club
}: ClubCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <PlaceholderImage
        icon={getClubIcon(club)}
        seed={clubId}
        iconSize={iconSize}
        style={StyleSheet.absoluteFill}
      />
      {photoUrl ? (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
