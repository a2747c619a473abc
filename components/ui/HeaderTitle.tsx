import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SCREEN_PADDING, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Bounds the height of this block, on which the collapse threshold in `useScreenScroll` relies. */
const MAX_FONT_SCALE = 1.15;
/** The average advance of an uppercase letter in the `title` variant. */
const TITLE_CHARACTER_WIDTH = 18;

export interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a button with a chevron, e.g. to switch the club. */
  onSubtitlePress?: () => void;
}

export function HeaderTitle({ title, subtitle, onSubtitlePress }: HeaderTitleProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = title.length * TITLE_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const fitsOneLine = titleWidth <= width - 2 * SCREEN_PADDING;

  return (
    <View style={[styles.container, !subtitle && styles.withoutSubtitle]}>
      <Text
        role="heading"
        variant={fitsOneLine ? 'title' : 'headline'}
        tone="onPrimary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Inline gap="xs">
          <Text
            tone="onPrimary"
            numberOfLines={onSubtitlePress ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
          {onSubtitlePress && <Icon name="chevron-down" size={18} tone="onPrimary" />}
        </Inline>
      ) : null}
      {subtitle && onSubtitlePress ? (
        // Overlays the subtitle, which is shorter than the minimum touch target.
        <Touchable aria-label={subtitle} onPress={onSubtitlePress} style={styles.subtitleButton}>
          {null}
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 80,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 15,
  },
  // Keeps the title in position when the subtitle arrives with the screen's data.
  withoutSubtitle: { justifyContent: 'flex-start' },
  subtitle: { flexShrink: 1 },
  subtitleButton: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.xxs,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.control,
  },
});
