import { use } from 'react';

import { ConfirmContext, type ConfirmFunction } from '@/context/confirm';

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirm(): ConfirmFunction {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmContext provider');
  return confirm;
}
