import { Children, type ReactElement } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type Tone, TONE_COLORS } from '@/constants/colors';
import { FONT_FAMILY } from '@/constants/fonts';
import { type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { normalizeApostrophes } from '@/utils/text';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const typography = TYPOGRAPHY[variant];

  return (
    <PaperText
      maxFontSizeMultiplier={typography.fontFamily === FONT_FAMILY.display ? 1.3 : 2}
      style={[
        typography,
        { color: colors[TONE_COLORS[tone]] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? normalizeApostrophes(child) : child,
      )}
    </PaperText>
  );
}
