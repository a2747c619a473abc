import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { type Tone, TONE_COLORS } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Inline } from './Inline';
import { Text } from './Text';

interface LogoProps {
  size?: number;
  tone?: Tone;
  markTone?: Tone;
  showName?: boolean;
}

export function Logo({
  size = 22,
  tone = 'onPrimary',
  markTone,
  showName = true,
}: LogoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const markColor = colors[TONE_COLORS[markTone ?? tone]];

  return (
    <Inline>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d="M84 28.6 50 9 14.5 29.5v41L50 91l35.5-20.5V50H50"
            fill="none"
            stroke={markColor}
            strokeWidth={14}
          />
          <Circle cx={50} cy={50} r={15} fill={markColor} />
        </Svg>
      </View>
      {showName && (
        <Text
          variant="button"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.8, lineHeight: size * 1.2 }}
        >
          {t('common.appName')}
        </Text>
      )}
    </Inline>
  );
}
