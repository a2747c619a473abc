import { getErrorMessage } from '@/api/errors';
import { showErrorToast } from '@/utils/toast';

/** Options for a generated mutation hook whose failure has no form to be displayed in. */
export const ERROR_TOAST_OPTIONS = {
  mutation: { onError: (error: unknown): void => showErrorToast(getErrorMessage(error)) },
};
