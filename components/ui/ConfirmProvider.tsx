import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type ConfirmOptions } from '@/context/confirm';

import { ConfirmDialog } from './ConfirmDialog';

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions>();
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  function requestConfirmation(nextOptions: ConfirmOptions): Promise<boolean> {
    // A request that is still open counts as declined.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function handleClose(isConfirmed: boolean): void {
    setOptions(undefined);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {options && <ConfirmDialog {...options} onClose={handleClose} />}
    </ConfirmContext>
  );
}
