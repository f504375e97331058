import type { Session, User } from '@degul/api-client';

import { createPersistedState } from '../lib/persistedState';

/** A user who has completed sign-up by choosing a nickname. */
export type Member = User & { nickname: string };

interface SessionState {
  session: Session | null;
  /** The user whose session the server ended, until the next sign-in. */
  expiredUserId?: string;
}

export const useSession = createPersistedState<SessionState>('session', {
  session: null,
});

export function getSession(): Session | null {
  return useSession.getState().session;
}

export function setSession(session: Session | null): void {
  useSession.setState({ session, expiredUserId: undefined });
}

export function expireSession(): void {
  useSession.setState({ session: null, expiredUserId: getSession()?.user.id });
}

/** Ignores `user` if its session ended while the request was in progress. */
export function updateSessionUser(user: User): void {
  const session = getSession();
  if (session?.user.id === user.id) {
    setSession({ ...session, user });
  }
}

/** Calls `listener` whenever a member's session ends. Returns the unsubscribe function. */
export function subscribeToSignOut(listener: () => void): () => void {
  return useSession.subscribe((current, previous) => {
    if (isMember(previous.session?.user) && !current.session) {
      listener();
    }
  });
}

/** Drops the session of a user who left sign-up before choosing a nickname. */
export function discardIncompleteSession(): void {
  const session = getSession();
  if (session && !isMember(session.user)) {
    setSession(null);
  }
}

export function isMember(user: User | undefined): user is Member {
  return user?.nickname !== undefined;
}

export function useMember(): Member | undefined {
  return useSession(({ session }) => (isMember(session?.user) ? session.user : undefined));
}
