import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { getInitials } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  /** Replaces the initials. */
  icon?: IconName;
  size?: number;
}

/** The initials stay visible while the photo loads and when it fails to load. */
export function Avatar({ name, photoUrl, icon, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.6} tone="primary" />
      ) : (
        <Text
          variant="label"
          tone="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.58 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {photoUrl ? (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
