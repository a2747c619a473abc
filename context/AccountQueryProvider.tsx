import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { createQueryPersistence } from '@/api/queryPersistence';

import { useUserId } from './auth';

/**
 * Provides one account's query cache, stored on the device. Key it by user id, so that no account
 * sees another's data and a sign-out deletes the stored cache.
 */
export function AccountQueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useUserId();
  const [queryClient] = useState(createQueryClient);
  const [{ persistOptions, enableWrites }] = useState(() =>
    createQueryPersistence(queryClient, userId),
  );

  useEffect(() => enableWrites(), [enableWrites]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
