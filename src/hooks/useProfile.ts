import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/services/queryCache';
import type { Profile } from '@/types/api';

import { useServices } from './useServices';

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.profile, queryFn: () => api.account.getProfile() });
}

/** Returns a function that caches a profile from a response. */
export function useStoreProfile(): (profile: Profile) => void {
  const { cache, session } = useServices();
  return (profile) => {
    if (profile.id === session.getSignedInAccountId())
      cache.client.setQueryData(queryKeys.profile, profile);
  };
}
