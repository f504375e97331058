import type { Credential } from '@degul/api-client';
import { create } from 'zustand';

interface CredentialRequest {
  /** Present while a request waits for a choice. It takes null on cancel. */
  respond?: (credential: Credential | null) => void;
}

export const useCredentialRequest = create<CredentialRequest>(() => ({}));

/** Opens `TestLoginDialog` and resolves to the chosen credential, or to null on cancel. */
export async function requestTestCredential(): Promise<Credential | null> {
  const credential = await new Promise<Credential | null>((respond) =>
    useCredentialRequest.setState({ respond }),
  );
  useCredentialRequest.setState({ respond: undefined });
  return credential;
}
