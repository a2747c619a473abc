/** A file that a picker, the cropper or the compressor returned. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileAdapter {
  /** Returns the value to pass as `file` to an upload function of the generated client. */
  createFormDataPart: (file: LocalFile) => Promise<Blob>;
  /** Opens the share sheet with `file`. */
  shareFile: (file: DownloadedFile) => Promise<void>;
  /** Deletes the app's copies of shared and picked files, and the downloaded images. */
  deleteCachedFiles: () => Promise<void>;
}
