import { useQueryClient } from '@tanstack/react-query';

import { getGetMeQueryKey } from '@/api/generated/account';
import type { User } from '@/api/generated/api.schemas';

/** Returns a function that displays a mutation's resulting user without waiting for a refetch. */
export function useSetCachedUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return (user) => queryClient.setQueryData(getGetMeQueryKey(), user);
}
