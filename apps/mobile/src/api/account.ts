import {
  type ProfileInput,
  type Provider,
  revokeSession,
  type Session,
  signIn,
  updateMe,
  type User,
} from '@degul/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getSession, setSession, updateSessionUser } from '../auth/session';
import { useServices } from '../services/context';
import { queryClient } from './queryClient';

/** The result is null if the user cancels at the provider. */
export function useSignInMutation(): UseMutationResult<Session | null, Error, Provider> {
  const { signInProviders } = useServices();

  return useMutation({
    mutationFn: async (provider) => {
      const credential = await signInProviders.requestCredential(provider);
      return credential && (await signIn({ path: { provider }, body: credential })).data;
    },
    onSuccess: (session) => {
      if (session) {
        setSession(session);
        void queryClient.invalidateQueries();
      }
    },
  });
}

export function useUpdateProfileMutation(): UseMutationResult<User, Error, ProfileInput> {
  return useMutation({
    mutationFn: async (body) => (await updateMe({ body })).data,
    onSuccess: (user) => {
      updateSessionUser(user);
      void queryClient.invalidateQueries();
    },
  });
}

export function signOut(): void {
  const refreshToken = getSession()?.refreshToken;
  setSession(null);

  if (refreshToken) {
    // If the server is unreachable, the discarded token expires by itself.
    void revokeSession({ body: { refreshToken }, throwOnError: false });
  }
}
