import { setStringAsync } from 'expo-clipboard';

import type { SystemAdapter } from '@/adapters/types/system';
import { showSuccessToast } from '@/utils/toast';

export const webSystem: SystemAdapter = {
  async openSettings() {
    showSuccessToast('Browser preview: change permissions in the site settings');
  },
  async shareText(message) {
    await setStringAsync(message);
    showSuccessToast('Browser preview: the shared text is on the clipboard');
  },
};
