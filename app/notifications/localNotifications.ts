import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import type { NotificationAdapter } from '@/adapters/types/notifications';
import type { InboxEntry } from '@/api/generated/api.schemas';
import { listNotifications } from '@/api/generated/notifications';
import { tokenStore } from '@/api/tokens';

const KNOWN_IDS_STORAGE_KEY = 'known-notification-ids';
const MAX_PRESENTED_COUNT = 10;

function getUserId(): string | undefined {
  return tokenStore.getState().claims?.sub;
}

/** Records `entries` as known, so that the background task raises no notification for them. */
export function saveKnownEntries(entries: InboxEntry[]): Promise<void> {
  return AsyncStorage.setItem(KNOWN_IDS_STORAGE_KEY, entries.map((entry) => entry.id).join(','));
}

async function presentNewEntries(notifications: NotificationAdapter): Promise<void> {
  const userId = getUserId();
  if (!userId) return;
  // The connectivity monitor does not run in the background, so its last state is outdated.
  onlineManager.setOnline(true);
  const { items } = await listNotifications();
  const knownIds = (await AsyncStorage.getItem(KNOWN_IDS_STORAGE_KEY))?.split(',') ?? [];
  if (getUserId() !== userId) return;

  const unreadEntries = items.filter((entry) => !entry.isRead);
  const newEntries = unreadEntries.filter((entry) => !knownIds.includes(entry.id));
  for (const entry of newEntries.slice(0, MAX_PRESENTED_COUNT).reverse()) {
    const { id, type, target, title, subtitle, body } = entry;
    await notifications.presentNotification({
      id,
      title,
      body: `${subtitle}\n${body}`,
      data: { userId, id, type, target },
    });
  }
  await saveKnownEntries(items);
  await notifications.setBadgeCount(unreadEntries.length);
}

/** Defines the background task, and clears the device's notifications on sign-out. */
export function initializeLocalNotifications(
  notifications: NotificationAdapter,
  initialization: Promise<unknown>,
): void {
  notifications.defineBackgroundTask(async () => {
    await initialization;
    await presentNewEntries(notifications);
  });
  tokenStore.subscribe(({ claims }, previousState) => {
    if (claims || !previousState.claims) return;
    void notifications.dismissAllNotifications();
    void notifications.setBadgeCount(0);
  });
}
