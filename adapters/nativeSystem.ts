import { openSettings } from 'expo-linking';
import { Share } from 'react-native';

import type { SystemAdapter } from './types/system';

export const nativeSystem: SystemAdapter = {
  openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
};
