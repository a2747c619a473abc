import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type AppColors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILY } from './fonts';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type SpacingToken = keyof typeof SPACING;

export const RADIUS = { chip: 6, control: 10, card: 12, sheet: 20, full: 999 } as const;

export const SCREEN_PADDING = SPACING.xl;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 50;
export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

/** Values for the `boxShadow` style. */
export const SHADOW = {
  card: '0 1px 4px rgba(0, 0, 0, 0.07)',
  marker: '0 1px 3px rgba(0, 0, 0, 0.35)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.2)',
} as const;

/** Below this ratio iOS clips the diacritics of Oswald's Й and Ї. */
const DISPLAY_LINE_HEIGHT_RATIO = 1.35;

function createDisplayStyle(fontSize: number, letterSpacing = 0): TextStyle {
  return {
    fontFamily: FONT_FAMILY.display,
    fontSize,
    lineHeight: Math.ceil(fontSize * DISPLAY_LINE_HEIGHT_RATIO),
    letterSpacing,
    textTransform: 'uppercase',
  };
}

function createBodyStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: 0, textTransform: 'none' };
}

export const TYPOGRAPHY = {
  // The padding holds the diacritics of the first line, which the tighter line height would clip.
  hero: { ...createDisplayStyle(56), lineHeight: 62, paddingTop: 14 },
  title: createDisplayStyle(32),
  headline: createDisplayStyle(24),
  section: createDisplayStyle(20),
  button: createDisplayStyle(18, 0.4),
  label: createDisplayStyle(16),
  body: createBodyStyle(FONT_FAMILY.body, 15, 21),
  bodyBold: createBodyStyle(FONT_FAMILY.bodyBold, 15, 21),
  caption: createBodyStyle(FONT_FAMILY.body, 13, 18),
  captionBold: createBodyStyle(FONT_FAMILY.bodyBold, 13, 18),
  badge: createBodyStyle(FONT_FAMILY.bodyBold, 12, 16),
};
export type TextVariant = keyof typeof TYPOGRAPHY;

export type AppTheme = MD3Theme & { colors: AppColors };

function createTheme(baseTheme: MD3Theme, colors: AppColors): AppTheme {
  // The weight is part of the font file; any other `fontWeight` selects the system font on Android.
  const font = { fontFamily: FONT_FAMILY.body, fontWeight: 'normal', letterSpacing: 0 } as const;

  return {
    ...baseTheme,
    fonts: configureFonts({ config: font }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.inverseSurface,
      onSecondary: colors.inverseOnSurface,
      secondaryContainer: colors.neutralContainer,
      onSecondaryContainer: colors.text,
      tertiary: colors.accent,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primaryText,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.neutralContainer,
      onSurfaceDisabled: colors.outline,
      onErrorContainer: colors.error,
      outlineVariant: colors.divider,
      inversePrimary: colors.accent,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme: NavigationTheme, colors: AppColors): NavigationTheme {
  const regular = { fontFamily: FONT_FAMILY.body, fontWeight: 'normal' } as const;
  const bold = { fontFamily: FONT_FAMILY.bodyBold, fontWeight: 'normal' } as const;

  return {
    ...baseTheme,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
    fonts: { regular, medium: regular, bold, heavy: bold },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS);
export const lightNavigationTheme = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
export const darkNavigationTheme = createNavigationTheme(DarkTheme, DARK_COLORS);
