import { type Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from './types/files';

/** The cache subdirectories of the pickers and the cropper. Libraries are using the others. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'react-native-image-crop-picker'];

/** expo-asset's copies, which include the registered fonts. */
const ASSET_FILE_PREFIX = 'ExponentAsset-';

function isUserContent(entry: File | Directory): boolean {
  return entry instanceof File
    ? !entry.name.startsWith(ASSET_FILE_PREFIX)
    : PICKER_DIRECTORY_NAMES.includes(entry.name);
}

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
  async deleteCachedFiles() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    for (const entry of Paths.cache.list().filter(isUserContent)) entry.delete();
  },
};
