import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

interface SignatureImageProps {
  signaturePng: string;
  signerName: string | null;
  compact?: boolean;
}

/** Has a light background in both color schemes, because the strokes are dark. */
export function SignatureImage({
  signaturePng,
  signerName,
  compact,
}: SignatureImageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('enrollment.signature.of', { name: signerName })}
      source={{ uri: signaturePng }}
      contentFit="contain"
      cachePolicy="memory"
      style={[styles.image, compact && styles.compact]}
    />
  );
}

const styles = StyleSheet.create({
  image: { height: 110, borderRadius: RADIUS.chip, backgroundColor: LIGHT_COLORS.surface },
  compact: { width: 84, height: 40 },
});
