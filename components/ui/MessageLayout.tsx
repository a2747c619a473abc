import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './Button';
import { LinkButton } from './LinkButton';
import { Stack } from './Stack';
import { Text } from './Text';
import type { LabeledAction } from './types';

export interface MessageLayoutProps {
  artwork: ReactNode;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** For a section of a screen: does not grow to center itself in the free space. */
  compact?: boolean;
  children?: ReactNode;
}

/** The layout shared by `EmptyState`, `ErrorState` and `Confirmation`. */
export function MessageLayout({
  artwork,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
  children,
}: MessageLayoutProps): ReactElement {
  return (
    <Stack
      gap={compact ? 'sm' : 'lg'}
      align="center"
      justify="center"
      style={[styles.container, !compact && styles.expanded]}
    >
      {artwork}
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant={compact ? 'section' : 'headline'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? <Stack style={styles.details}>{children}</Stack> : null}
      {(action ?? secondaryAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} compact={compact} />}
          {secondaryAction && <LinkButton {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  expanded: { flexGrow: 1 },
  text: { width: '100%', maxWidth: 320 },
  details: { alignSelf: 'stretch' },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.xs },
});
