import {
  createNonce,
  type Credential,
  deleteMe,
  getMe,
  type ProfileInput,
  type Provider,
  revokeSession,
  type Session,
  signIn,
  updateMe,
  type User,
} from '@degul/api-client';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { getSession, setSession, updateSessionUser, useMember } from '../auth/session';
import { useServices } from '../services/context';
import type { Services } from '../services/types';
import { invalidateAllQueries } from './queryClient';

export const currentUserKey = ['me'];

async function requestCredential(
  { signInProviders }: Services,
  provider: Provider,
): Promise<Credential | null> {
  const { data } = await createNonce();
  return signInProviders.requestCredential(provider, data.nonce);
}

/** The result is null if the user cancels at the provider. */
export function useSignInMutation(): UseMutationResult<Session | null, Error, Provider> {
  const services = useServices();

  return useMutation({
    mutationFn: async (provider) => {
      const credential = await requestCredential(services, provider);
      return credential && (await signIn({ path: { provider }, body: credential })).data;
    },
    onSuccess: (session) => {
      if (session) {
        setSession(session);
        invalidateAllQueries();
      }
    },
  });
}

/** Keeps the session's user current, since the role and the suspension change on the server. */
export function useCurrentUserSync(): void {
  const memberId = useMember()?.id;

  useQuery({
    queryKey: [...currentUserKey, memberId],
    enabled: memberId !== undefined,
    queryFn: async ({ signal }) => {
      const { data: user } = await getMe({ signal });
      updateSessionUser(user);
      return user;
    },
  });
}

export async function saveProfile(body: ProfileInput): Promise<User> {
  const { data: user } = await updateMe({ body });
  updateSessionUser(user);
  invalidateAllQueries();
  return user;
}

export function signOut({ signInProviders, crashReporter }: Services): void {
  const session = getSession();
  if (!session) {
    return;
  }

  setSession(null);
  // If the server is unreachable, the discarded token expires by itself.
  void revokeSession({ body: { refreshToken: session.refreshToken }, throwOnError: false });
  signInProviders.endSession(session.user.provider, 'signOut').catch(crashReporter.reportError);
}

/** Takes whether to delete the member's content too. The result is false if the user cancels at the provider. */
export function useDeleteAccountMutation({
  provider,
}: User): UseMutationResult<boolean, Error, boolean> {
  const services = useServices();
  const { signInProviders, crashReporter } = services;
  // Apple and Naver revoke a link only with a fresh credential.
  const needsCredential =
    provider === 'regionalB' ||
    (provider === 'platform' && signInProviders.platformBrand === 'apple');

  return useMutation({
    mutationFn: async (deleteContent) => {
      // A provider that fails must not prevent the deletion.
      const credential = needsCredential
        ? await requestCredential(services, provider).catch(() => undefined)
        : undefined;
      if (credential === null) {
        return false;
      }

      await deleteMe({ body: { deleteContent, credential } });
      setSession(null);
      signInProviders.endSession(provider, 'revoke').catch(crashReporter.reportError);
      return true;
    },
  });
}
