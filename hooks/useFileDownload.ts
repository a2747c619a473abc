import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { downloadFile, type FileRequest } from '@/api/downloads';
import { showFailureToast } from '@/api/mutationToasts';
import { useAdapters } from '@/context/adapters';

/** Downloads a file and opens the share sheet for it. A failure is displayed as a toast. */
export function useFileDownload(
  requestFile: FileRequest,
  file: { name: string; mimeType: string },
): UseMutationResult<void, unknown, void> {
  const { files } = useAdapters();
  return useMutation({
    meta: { skipsInvalidation: true },
    mutationFn: async () => files.shareFile({ ...file, content: await downloadFile(requestFile) }),
    onError: showFailureToast,
  });
}
