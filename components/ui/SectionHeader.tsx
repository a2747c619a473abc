import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { Inline } from './Inline';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import type { LabeledAction } from './types';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Inline gap="md" style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <LinkButton {...action} style={styles.action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the title closer to its section than to the previous one.
  header: { minHeight: MIN_TOUCH_TARGET, marginBottom: -SPACING.sm },
  title: { flex: 1 },
  action: { maxWidth: '55%' },
});
