import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Logo } from '@/components/ui/Logo';
import { StripePattern } from '@/components/ui/StripePattern';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_PALETTE } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { LANGUAGE_NAMES, saveLanguage, useLanguage } from '@/context/language';
import { useAppTheme } from '@/hooks/useAppTheme';

import { WelcomeArtwork } from './WelcomeArtwork';

const SLOPE_HEIGHT = 56;

export function WelcomeHero(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage() === 'uk' ? 'en' : 'uk';

  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.md }]}>
      <StripePattern />
      <View aria-hidden style={styles.slope}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,97 100,0 100,100 0,100" fill={colors.background} />
        </Svg>
      </View>
      <Inline justify="space-between">
        <Logo size={28} tone="onDark" markTone="accent" />
        <Touchable
          style={[styles.languageButton, { borderColor: colors.onDarkSurfaceVariant }]}
          onPress={() => void saveLanguage(otherLanguage)}
        >
          <Icon name="web" size={18} tone="onDark" />
          <Text variant="captionBold" tone="onDark">
            {LANGUAGE_NAMES[otherLanguage]}
          </Text>
        </Touchable>
      </Inline>
      <WelcomeArtwork />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 220,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SLOPE_HEIGHT / 2,
  },
  // The overlap hides the seam that a fractional height leaves under the stripes.
  slope: { position: 'absolute', left: 0, right: 0, bottom: -1, height: SLOPE_HEIGHT },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_PALETTE.background,
  },
});
