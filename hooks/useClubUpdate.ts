import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Club, UpdateClubInput } from '@/api/generated/api.schemas';
import { getGetClubQueryKey, updateClub } from '@/api/generated/clubs';

/** Caches the response, so that a form reopened before the refetch has the saved values. */
export function useClubUpdate(clubId: string): UseMutationResult<Club, Error, UpdateClubInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => updateClub(clubId, request),
    onSuccess: (club) => queryClient.setQueryData(getGetClubQueryKey(clubId), club),
  });
}
