import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { showFailureToast } from '@/api/mutationToasts';

/** Treats the refusal of a too early request as success, because the previous code is still valid. */
export function ignoreRecentCodeError(error: unknown): void {
  if (!hasErrorCode(error, 'code_requested_recently')) throw error;
}

/** A one-time code request made outside a form. A failure is displayed as a toast. */
export function useCodeRequest(
  requestCode: () => Promise<unknown>,
  onSent: () => void,
): UseMutationResult<unknown, unknown, void> {
  return useMutation({
    mutationFn: () => requestCode().catch(ignoreRecentCodeError),
    meta: { skipsInvalidation: true },
    onSuccess: onSent,
    onError: showFailureToast,
  });
}
