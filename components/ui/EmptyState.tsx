import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/constants/icons';

import { MessageLayout, type MessageLayoutProps } from './MessageLayout';
import { StateArtwork } from './StateArtwork';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps extends Omit<MessageLayoutProps, 'artwork'> {
  icon: IconName;
}

export function EmptyState({ icon, ...layoutProps }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isArtworkCompact = layoutProps.compact || height < SHORT_WINDOW_HEIGHT;

  return (
    <MessageLayout
      artwork={<StateArtwork icon={icon} compact={isArtworkCompact} />}
      {...layoutProps}
    />
  );
}
