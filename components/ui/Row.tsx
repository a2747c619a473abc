import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  titleTone?: Tone;
  /** Shorthand for an icon as `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Non-interactive content on the right, such as an amount over a badge. */
  trailing?: ReactNode;
  /** Controls on the right. They are siblings of the pressable area, so screen readers reach them. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `actions`. */
  showChevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
  /** Content under the subtitle, such as badges. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  titleTone,
  icon,
  leading,
  trailing,
  actions,
  showChevron,
  testID,
  children,
  ...touchableProps
}: RowProps): ReactElement {
  const { colors } = useAppTheme();
  const hasChevron = showChevron ?? (Boolean(touchableProps.onPress) && !trailing && !actions);

  return (
    <View testID={testID} style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
      <Touchable style={styles.content} {...touchableProps}>
        {icon && <Icon name={icon} tone={titleTone ?? 'primary'} />}
        {leading}
        <View style={styles.columns}>
          <Stack gap="xxs" style={styles.text}>
            <Text variant="bodyBold" tone={titleTone} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : null}
            {Children.toArray(children).length > 0 && (
              <Inline wrap gap="xs">
                {children}
              </Inline>
            )}
          </Stack>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {hasChevron && <Icon name="chevron-right" size={22} tone="secondary" />}
      </Touchable>
      {actions ? (
        <Inline gap="xs" style={styles.actions}>
          {actions}
        </Inline>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADIUS.control },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  // `trailing` wraps under the text where it would leave it less than `flexBasis`.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: SPACING.xxs },
  actions: { paddingRight: SPACING.sm },
});
