import { MutationObserver } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';

it.each([
  ['timeout', true],
  ['response', false],
] as const)('sets isInvalidated after a mutation’s %s error to %s', async (kind, expected) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['debts'], []);
  const observer = new MutationObserver(queryClient, {
    gcTime: Infinity,
    mutationFn: () => Promise.reject(new ApiError('Request failed', { kind })),
  });

  await expect(observer.mutate()).rejects.toThrow('Request failed');

  expect(queryClient.getQueryState(['debts'])?.isInvalidated).toBe(expected);
  queryClient.clear();
});
