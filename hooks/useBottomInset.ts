import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height covered by the floating tab bar inside the tabs, and by the home bar elsewhere. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return tabBarHeight ?? insets.bottom;
}
