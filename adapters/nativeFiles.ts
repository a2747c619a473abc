import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from './types/files';

export const nativeFiles: FileAdapter = {
  async createFormDataPart({ uri, name, mimeType }) {
    // React Native's FormData takes this descriptor in place of a Blob and streams the file itself.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    for (const entry of Paths.cache.list()) if (entry instanceof File) entry.delete();
  },
};
