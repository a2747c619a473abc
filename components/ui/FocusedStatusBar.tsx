import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

interface FocusedStatusBarProps {
  style: StatusBarStyle;
}

/** Applies `style` only while the screen is focused; navigators keep other screens mounted. */
export function FocusedStatusBar({ style }: FocusedStatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
