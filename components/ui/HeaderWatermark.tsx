import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILY } from '@/constants/fonts';
import { useAppTheme } from '@/hooks/useAppTheme';

const WIDTH = 600;
const HEIGHT = 132;

interface HeaderWatermarkProps {
  text: string;
}

/** Drawn as SVG because it is artwork: it must not wrap, scale with the font size or be announced. */
export function HeaderWatermark({ text }: HeaderWatermarkProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={styles.watermark}>
      <Svg width={WIDTH} height={HEIGHT}>
        <SvgText
          x={WIDTH}
          y={HEIGHT}
          textAnchor="end"
          fontFamily={FONT_FAMILY.display}
          fontSize={110}
          fill={colors.watermark}
        >
          {text.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', right: -6, bottom: -1, pointerEvents: 'none' },
});
