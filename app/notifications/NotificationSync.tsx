import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { NotificationAdapter } from '@/adapters/types/notifications';
import {
  listNotifications,
  registerDeviceToken,
  useGetUnreadCount,
} from '@/api/generated/notifications';
import { tokenStore } from '@/api/tokens';
import { useAdapters } from '@/context/adapters';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { saveKnownEntries } from './localNotifications';
import { useNotificationPresses } from './useNotificationPresses';

const POLL_INTERVAL_MS = 30_000;

/** For work that the user did not start: it waits for a connection and retries silently. */
const BACKGROUND_MUTATION_OPTIONS = {
  networkMode: 'online',
  retry: 3,
  meta: { skipsInvalidation: true },
} as const;

async function registerDevice(notifications: NotificationAdapter): Promise<void> {
  await notifications.registerBackgroundTask();
  const token = await notifications.getDeviceToken();
  if (token) await registerDeviceToken(token);
}

function useDeviceRegistration(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { permission } = useNotificationPermission();
  const { mutate: startRegistration } = useMutation({
    ...BACKGROUND_MUTATION_OPTIONS,
    mutationFn: registerDevice,
  });
  // A device token belongs to a sign-in, which a password reset replaces.
  const loginId = useStore(tokenStore, (state) => state.claims?.sid);
  const channelName = t('notifications.channelName');

  useEffect(() => {
    void notifications.configureChannel(channelName);
  }, [channelName, notifications]);

  useEffect(() => {
    if (loginId && permission === 'granted') startRegistration(notifications);
  }, [loginId, notifications, permission, startRegistration]);
}

function useInboxPolling(): void {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const unreadCount = useGetUnreadCount({ query: { refetchInterval: POLL_INTERVAL_MS } }).data
    ?.unreadCount;
  const previousCountRef = useRef(unreadCount);
  const { mutate: recordKnownEntries } = useMutation({
    ...BACKGROUND_MUTATION_OPTIONS,
    mutationFn: async () => {
      const { items } = await listNotifications();
      if (focusManager.isFocused()) await saveKnownEntries(items);
    },
  });

  useEffect(() => {
    if (unreadCount === undefined) return;
    void notifications.setBadgeCount(unreadCount);
    // The bell has displayed these entries, so the background task must not raise them later.
    if (unreadCount > 0) recordKnownEntries();
    // A new entry reports a change that the open screen may display.
    if (unreadCount > (previousCountRef.current ?? unreadCount))
      void queryClient.invalidateQueries();
    previousCountRef.current = unreadCount;
  }, [notifications, queryClient, recordKnownEntries, unreadCount]);
}

/** Connects the inbox to the device's notifications. Mounted while signed in. */
export function NotificationSync(): null {
  useDeviceRegistration();
  useInboxPolling();
  useNotificationPresses();
  return null;
}
