import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { startConnectivityMonitor } from '@/api/connectivity';

it.each([
  ['background', false],
  ['active', true],
] as const)('maps a launch in state %s to isFocused=%s', (appState, expectedFocus) => {
  AppState.currentState = appState;

  const stopMonitor = startConnectivityMonitor();
  stopMonitor();

  expect(focusManager.isFocused()).toBe(expectedFocus);
});
