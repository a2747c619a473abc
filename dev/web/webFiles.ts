import type { FileAdapter } from '@/adapters/types/files';

export const webFiles: FileAdapter = {
  async createFormDataPart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  deleteCachedFiles: () => Promise.resolve(),
};
