import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface PhotoGridProps {
  photos: Photo[];
  onPhotoPress: (photoId: string) => void;
  /** Without it the grid has no add button. */
  onAddPress?: () => void;
}

export function PhotoGrid({ photos, onPhotoPress, onAddPress }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const tileStyle = [styles.tile, { backgroundColor: colors.surfaceVariant }];

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('photos.position', { position: index + 1, total: photos.length })}
            onPress={() => onPhotoPress(photo.id)}
            style={tileStyle}
          >
            <Image
              source={{ uri: photo.thumbnailUrl }}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            {index === 0 && (
              <View style={styles.coverBadge}>
                <Badge label={t('photos.cover')} tone="primary" />
              </View>
            )}
          </Touchable>
        </View>
      ))}
      {onAddPress && (
        <View style={[styles.cell, styles.addCell]}>
          <Touchable
            aria-label={t('photos.add')}
            onPress={onAddPress}
            style={[tileStyle, styles.addTile, { borderColor: colors.outline }]}
          >
            <Icon name="camera-plus-outline" tone="primary" />
            <Text variant="captionBold" align="center">
              {t('photos.add')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  addCell: { flexGrow: 1 },
  tile: { minHeight: 80, borderRadius: RADIUS.control, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  coverBadge: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
});
