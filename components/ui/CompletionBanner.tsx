import type { ReactElement } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Inline';
import { ProgressRing } from './ProgressRing';
import { Stack } from './Stack';
import { Text } from './Text';

interface CompletionBannerProps {
  title: string;
  /** Names the remaining steps. */
  message: string;
  completedCount: number;
  totalCount: number;
  onPress?: () => void;
}

export function CompletionBanner({
  title,
  message,
  completedCount,
  totalCount,
  onPress,
}: CompletionBannerProps): ReactElement {
  return (
    <Card variant="dark" aria-label={`${title}. ${message}`} onPress={onPress}>
      <Inline gap="md">
        <ProgressRing
          isOnDark
          label={title}
          progress={completedCount / totalCount}
          valueText={`${completedCount}/${totalCount}`}
        />
        <Stack fill gap="none">
          <Text variant="section" tone="onDark">
            {title}
          </Text>
          <Text variant="caption" tone="onDarkSecondary">
            {message}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-right" size={22} tone="onDarkSecondary" />}
      </Inline>
    </Card>
  );
}
