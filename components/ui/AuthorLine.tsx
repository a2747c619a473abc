import type { ReactElement, ReactNode } from 'react';

import { Avatar } from './Avatar';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Text } from './Text';

interface AuthorLineProps {
  name: string;
  caption: string;
  actions?: ReactNode;
}

export function AuthorLine({ name, caption, actions }: AuthorLineProps): ReactElement {
  return (
    <Inline>
      <Avatar name={name} />
      <Stack fill gap="none">
        <Text variant="bodyBold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </Stack>
      {actions}
    </Inline>
  );
}
