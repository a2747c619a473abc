import { getErrorMessage } from '@/api/errors';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

interface ToastOptions {
  mutation: { onSuccess: () => void; onError: (error: unknown) => void };
}

/** Options that make a generated mutation hook report its outcome in a toast. */
export function createToastOptions(successMessage: string): ToastOptions {
  return {
    mutation: {
      onSuccess: () => showSuccessToast(successMessage),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  };
}
