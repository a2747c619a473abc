import { showFailureToast } from '@/api/mutationToasts';
import type { ConfirmOptions } from '@/context/confirm';
import { showSuccessToast } from '@/utils/toast';

import { useConfirm } from './useConfirm';

interface ConfirmedAction extends ConfirmOptions {
  runAction: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks for confirmation, runs an action and shows its outcome in a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const confirm = useConfirm();

  return async ({ runAction, successMessage, ...confirmOptions }) => {
    if (!(await confirm({ destructive: true, ...confirmOptions }))) return;
    await runAction().then(() => showSuccessToast(successMessage), showFailureToast);
  };
}
