import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { ToastMessage } from './ToastMessage';

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '', isVisible }) => (
    <ToastMessage tone="success" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1 = '', isVisible }) => (
    <ToastMessage tone="error" message={text1} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  // The offset leaves the header's back button and actions uncovered.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + MIN_TOUCH_TARGET + SPACING.md} />;
}
