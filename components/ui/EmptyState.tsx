import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/constants/icons';

import { MessageLayout, type MessageLayoutProps } from './MessageLayout';
import { StateArtwork } from './StateArtwork';

const SHORT_WINDOW_HEIGHT = 700;
/** Below this window height, the artwork can push the action under the tab bar. */
const MIN_ARTWORK_WINDOW_HEIGHT = 600;

interface EmptyStateProps extends Omit<MessageLayoutProps, 'artwork'> {
  icon: IconName;
  /** Omits the artwork where the action may not fit with it. */
  prioritizeAction?: boolean;
}

export function EmptyState({
  icon,
  prioritizeAction,
  ...layoutProps
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const isArtworkHidden = prioritizeAction && isInsideTabs && height < MIN_ARTWORK_WINDOW_HEIGHT;
  const isArtworkCompact = layoutProps.compact || height < SHORT_WINDOW_HEIGHT;

  return (
    <MessageLayout
      artwork={!isArtworkHidden && <StateArtwork icon={icon} compact={isArtworkCompact} />}
      {...layoutProps}
    />
  );
}
