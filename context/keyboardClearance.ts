import { createContext, use, useEffect } from 'react';

export const SetKeyboardClearanceContext = createContext<((height: number) => void) | null>(null);

/** While the caller is mounted, the form keeps `height` more points visible below the focused input. */
export function useKeyboardClearance(height: number): void {
  const setClearance = use(SetKeyboardClearanceContext);

  useEffect(() => {
    setClearance?.(height);
    return () => setClearance?.(0);
  }, [height, setClearance]);
}
