import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { MessageLayout, type MessageLayoutProps } from './MessageLayout';

export function Confirmation(props: Omit<MessageLayoutProps, 'artwork'>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <MessageLayout
      artwork={
        <View style={[styles.circle, { backgroundColor: colors.successContainer }]}>
          <View style={[styles.circle, { backgroundColor: colors.successSolid }]}>
            <Icon name="check-bold" size={52} tone="onPrimary" style={styles.icon} />
          </View>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  circle: { padding: SPACING.lg, borderRadius: RADIUS.full },
  icon: { width: 52, height: 52 },
});
