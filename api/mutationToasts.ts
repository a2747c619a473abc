import { showErrorToast, showSuccessToast } from '@/utils/toast';

import { getErrorMessage } from './errors';

interface ToastOptions {
  mutation: { onSuccess?: () => void; onError: (error: unknown) => void };
}

export function showFailureToast(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

/** Options for a generated mutation hook whose failure has no form to be displayed in. */
export const FAILURE_TOAST_OPTIONS: ToastOptions = { mutation: { onError: showFailureToast } };

/** Options that make a generated mutation hook report both outcomes in a toast. */
export function createToastOptions(successMessage: string): ToastOptions {
  return {
    mutation: { onSuccess: () => showSuccessToast(successMessage), onError: showFailureToast },
  };
}
