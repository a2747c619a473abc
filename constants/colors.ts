const SHARED_COLORS = {
  primary: '#D93600',
  onPrimary: '#FFFFFF',
  accent: '#FF4000',
  watermark: '#C03000',
  /** Solid fills under `onPrimary` content. */
  successSolid: '#007A29',
  errorSolid: '#B00020',
  onDarkSurface: '#FFFFFF',
  onDarkSurfaceVariant: '#B8B8B8',
  darkSurfaceTrack: '#444444',
  photoOverlay: 'rgba(0, 0, 0, 0.6)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  ripple: 'rgba(128, 128, 128, 0.24)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primaryText: '#C23000',
  primaryContainer: '#FFE6D8',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F4F4F4',
  /** Dark in both color schemes. */
  darkSurface: '#111111',
  /** Black in the light scheme and white in the dark scheme. */
  inverseSurface: '#111111',
  inverseOnSurface: '#FFFFFF',
  text: '#111111',
  secondaryText: '#666666',
  divider: '#E6E6E6',
  outline: '#858585',
  inputBorder: SHARED_COLORS.transparent,
  neutralContainer: '#E8E8E8',
  success: '#006B24',
  successContainer: '#DFF3E4',
  warning: '#6B4A00',
  warningContainer: '#FFF0C2',
  error: '#B00020',
  errorContainer: '#FCE3E3',
};

export type AppColors = typeof LIGHT_COLORS;
export type ColorToken = keyof AppColors;

export const DARK_COLORS: AppColors = {
  ...SHARED_COLORS,
  primaryText: '#FF7A4D',
  primaryContainer: '#3B1A0D',
  background: '#0E0E0E',
  surface: '#1C1C1C',
  surfaceVariant: '#222222',
  darkSurface: '#1C1C1C',
  inverseSurface: '#F5F5F5',
  inverseOnSurface: '#111111',
  text: '#F5F5F5',
  secondaryText: '#AAAAAA',
  divider: '#333333',
  outline: '#7A7A7A',
  inputBorder: '#444444',
  neutralContainer: '#333333',
  success: '#7FDC9A',
  successContainer: '#12351D',
  warning: '#FFD66B',
  warningContainer: '#3D2F05',
  error: '#FF9AA2',
  errorContainer: '#47161B',
};

/** The color token behind each `tone` of `Text` and `Icon`. */
export const TONE_COLORS = {
  default: 'text',
  secondary: 'secondaryText',
  primary: 'primaryText',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  error: 'error',
  inverse: 'inverseOnSurface',
  onPrimary: 'onPrimary',
  onDark: 'onDarkSurface',
  onDarkSecondary: 'onDarkSurfaceVariant',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_COLORS;

export interface StripePalette {
  background: string;
  stripe: string;
}

export const BRAND_PALETTE: StripePalette = { background: '#111111', stripe: SHARED_COLORS.accent };

export const PLACEHOLDER_PALETTES: readonly StripePalette[] = [
  { background: '#14305C', stripe: '#2F6FE0' },
  { background: '#3F1247', stripe: '#D42F87' },
  { background: '#0C3B2E', stripe: '#16955F' },
  { background: '#4A1606', stripe: '#E8540F' },
  { background: '#07394A', stripe: '#0E93AD' },
  { background: '#48101B', stripe: '#D42B43' },
  { background: '#3A2A06', stripe: '#BD7F08' },
];
