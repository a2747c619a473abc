import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '@/adapters/nativeNotifications';

it('creates the notification channel on Android only', async () => {
  await nativeNotifications.configureChannel('Inbox');

  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toEqual(
    Platform.select({ android: [['inbox', { name: 'Inbox', importance: 6 }]], ios: [] }),
  );
});
