import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SHADOW, SPACING } from '@/constants/theme';

import { Banner } from './Banner';

interface ToastMessageProps {
  tone: 'success' | 'error';
  message: string;
  isVisible: boolean;
}

export function ToastMessage({ tone, message, isVisible }: ToastMessageProps): ReactElement | null {
  return isVisible ? <Banner tone={tone} message={message} style={styles.toast} /> : null;
}

const styles = StyleSheet.create({
  // `minHeight` covers the header's title and subtitle, so that neither is cut in half.
  toast: {
    minHeight: 68,
    alignItems: 'center',
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    boxShadow: SHADOW.floating,
  },
});
