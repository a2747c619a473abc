import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';

/** Lets Playwright open a screen by name and reload a screen's data. */
export function TestControls(): null {
  const queryClient = useQueryClient();

  useEffect(() => {
    Object.assign(globalThis, { navigationRef, onlineManager, queryClient });
  }, [queryClient]);

  return null;
}
