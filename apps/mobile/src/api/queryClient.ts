import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // A write fails at once while offline instead of being queued.
    mutations: { networkMode: 'always' },
  },
});
