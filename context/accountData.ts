import type { FileAdapter } from '@/adapters/types/files';

import { clearQueue } from './attendanceQueue';
import { signOut } from './auth';
import { useLocationStore } from './location';
import { clearSelectedClub } from './selectedClub';

/**
 * Removes a deleted account from the device. Signing out deletes its tokens, query cache and
 * notifications. Other accounts' unsent marks and the device's language stay.
 */
export async function clearAccountData(userId: string, files: FileAdapter): Promise<void> {
  clearSelectedClub(userId);
  await Promise.all([signOut(), clearQueue(userId)]);
  useLocationStore.setState({ devicePosition: null, city: null, prefersCity: false });
  await files.deleteCachedFiles();
}
