import type { Credential } from '@degul/api-client';

/** One provider's part of `SignInProviders`, with the same contract. */
export interface SignInAdapter {
  requestCredential: (nonce: string) => Promise<Credential | null>;
  /** Absent if the provider keeps no session in the app. */
  endSession?: (mode: 'signOut' | 'revoke') => Promise<void>;
}
