import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';

/** Lets the end of a list scroll above the keyboard, which overlays an edge-to-edge window. */
export function KeyboardSpacer(): ReactElement | null {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const height = keyboardHeight - useBottomInset();

  return height > 0 ? <View testID="keyboard-spacer" style={{ height }} /> : null;
}
