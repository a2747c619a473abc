import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { nativeNotifications } from '@/adapters/nativeNotifications';
import { secureTokenStorage } from '@/adapters/secureTokenStorage';
import { loadTokens, saveTokens, tokenStore } from '@/api/tokens';
import { initializeLocalNotifications } from '@/app/notifications/localNotifications';
import { createHandler, createNetworkErrorHandler } from '@/dev/mockApi/handlers';
import { SAMPLE_INBOX_ENTRY } from '@/dev/mockApi/notifications';

import { createTokens, mockApi } from '../support/mockApi';

/** Initializes as a headless start does, and returns the task without waiting for the tokens. */
async function defineHeadlessTask(tokens = createTokens()) {
  tokenStore.setState(tokenStore.getInitialState());
  await secureTokenStorage.writeTokens(tokens);
  initializeLocalNotifications(nativeNotifications, loadTokens(secureTokenStorage));
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return () => executeTask(undefined);
}

function mockInbox() {
  const items = [SAMPLE_INBOX_ENTRY, { ...SAMPLE_INBOX_ENTRY, id: 'notification-2', isRead: true }];
  mockApi.use(createHandler('get', '/notifications', () => ({ items, nextCursor: null })));
}

beforeEach(mockInbox);

it('presents each unread entry once', async () => {
  const runTask = await defineHeadlessTask();

  await runTask();
  await runTask();

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [
      {
        identifier: 'notification-1',
        content: {
          title: 'Announcement',
          body: 'Dolphins · Dnipro Swim School\nBring fins on Monday.',
        },
      },
    ],
  ]);
});

it('presents nothing while signed out', async () => {
  const runTask = await defineHeadlessTask(null);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('presents the entry in the run after a network failure', async () => {
  const runTask = await defineHeadlessTask();
  mockApi.use(createNetworkErrorHandler());
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  mockInbox();

  await runTask();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it('dismisses presented notifications on sign-out', async () => {
  const runTask = await defineHeadlessTask();
  await runTask();
  jest.clearAllMocks();

  await saveTokens(null);

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});
