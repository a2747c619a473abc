import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';

/** Provides one account's query cache. Key it by user id, so that no account sees another's data. */
export function AccountQueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
