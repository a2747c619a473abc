import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';

import { FILE_TRANSFER_TIMEOUT_MS } from '@/api/axiosInstance';
import { getErrorMessage } from '@/api/errors';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

export interface PhotoUpload {
  uri: string;
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

interface PhotoUploads {
  /** Pending and failed uploads. */
  uploads: PhotoUpload[];
  /** Uploads a JPEG file, or retries its failed upload. */
  startUpload: (uri: string) => void;
  removeUpload: (uri: string) => void;
}

export function usePhotoUploads(
  sendFile: (body: { file: Blob }, options: AxiosRequestConfig) => Promise<unknown>,
): PhotoUploads {
  const { files } = useAdapters();
  const queryClient = useQueryClient();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);

  function updateUpload(uri: string, changes: Partial<PhotoUpload>): void {
    setUploads((items) => items.map((item) => (item.uri === uri ? { ...item, ...changes } : item)));
  }

  function removeUpload(uri: string): void {
    setUploads((items) => items.filter((item) => item.uri !== uri));
  }

  const { mutate } = useMutation({
    // Mutations of one scope run serially, which keeps the photos in the order of selection.
    scope: { id: 'photoUploads' },
    meta: { skipsInvalidation: true },
    mutationFn: async (uri: string) => {
      const file = await files.createFormDataPart({
        uri,
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      });
      await sendFile(
        { file },
        {
          timeout: FILE_TRANSFER_TIMEOUT_MS,
          onUploadProgress: (event) => updateUpload(uri, { progress: event.progress ?? 0 }),
        },
      );
    },
    // The upload stays listed until the refetched data contains its photo.
    onSuccess: (_result, uri) => void queryClient.invalidateQueries().then(() => removeUpload(uri)),
    onError: (error, uri) => {
      const errorMessage = getErrorMessage(error);
      updateUpload(uri, { errorMessage });
      showErrorToast(errorMessage);
    },
  });

  function startUpload(uri: string): void {
    removeUpload(uri);
    setUploads((items) => [...items, { uri, progress: 0 }]);
    mutate(uri);
  }

  return { uploads, startUpload, removeUpload };
}
