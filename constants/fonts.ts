import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import type { FontSource } from 'expo-font';

export const FONT_FAMILY = {
  display: 'Oswald_500Medium',
  body: 'Manrope_500Medium',
  bodyBold: 'Manrope_700Bold',
} as const;

/** The argument of `useFonts`. The icon font is preloaded so that icons render on the first frame. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILY.display]: Oswald_500Medium,
  [FONT_FAMILY.body]: Manrope_500Medium,
  [FONT_FAMILY.bodyBold]: Manrope_700Bold,
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
