import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { axiosInstance } from './axiosInstance';

const PROBE_INTERVAL_MS = 3_000;

async function probeServerWhileOffline(): Promise<void> {
  if (onlineManager.isOnline()) return;
  const isReachable = await axiosInstance.get('/health').then(
    () => true,
    () => false,
  );
  if (isReachable) onlineManager.setOnline(true);
}

/**
 * Tells TanStack Query when the app is in the foreground and when it is online. The app is offline
 * from a lost network or an unanswered request until the server answers a probe.
 * Returns a function that stops the monitoring.
 */
export function startConnectivityMonitor(): () => void {
  // NetInfo's own reachability test would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probeServerWhileOffline();
  });
  // iOS renders the app when it launches it for a background task, without a `change` event.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  const probeTimer = setInterval(probeServerWhileOffline, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
