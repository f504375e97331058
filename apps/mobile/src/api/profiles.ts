import { getProfile, type Profile } from '@degul/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { persistedQueryOptions } from './queryClient';

export const profileKeys = { all: ['profiles'] };

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: [...profileKeys.all, userId],
    queryFn: async ({ signal }) => (await getProfile({ path: { id: userId }, signal })).data,
  });
}
