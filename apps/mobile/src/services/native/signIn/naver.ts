import { openAuthSessionAsync } from 'expo-web-browser';

import { environment } from '../environment';
import { createCodeVerifier, deriveCodeChallenge } from './pkce';
import type { SignInAdapter } from './types';

const authorizationEndpoint = 'https://nid.naver.com/oauth2/authorize';
// Naver redirects to the server's callback, which forwards the query to this URL.
const appRedirectUrl = 'degul://auth/naver';

function buildAuthorizationUrl(nonce: string, codeChallenge: string): string {
  const query = new URLSearchParams({
    response_type: 'code',
    scope: 'openid',
    client_id: environment.getNaverClientId(),
    redirect_uri: `${environment.getApiUrl()}/auth/naver/callback`,
    state: nonce,
    nonce,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return `${authorizationEndpoint}?${query.toString()}`;
}

/** Returns null if the user declined on the consent screen. */
function parseAuthorizationCode(redirectUrl: string, expectedState: string): string | null {
  const query = new URL(redirectUrl).searchParams;
  const code = query.get('code');
  const error = query.get('error');

  if (error === 'access_denied') {
    return null;
  }
  if (!code) {
    throw new Error(`Naver returned no code, with error ${error}`);
  }
  if (query.get('state') !== expectedState) {
    throw new Error('the state that Naver returned differs from the state of the request');
  }
  return code;
}

/** Obtains an authorization code. The server exchanges it, because that needs the client secret. */
export const naverSignIn: SignInAdapter = {
  async requestCredential(nonce) {
    const codeVerifier = await createCodeVerifier();
    const authorizationUrl = buildAuthorizationUrl(nonce, await deriveCodeChallenge(codeVerifier));

    const result = await openAuthSessionAsync(authorizationUrl, appRedirectUrl);
    if (result.type !== 'success') {
      return null;
    }

    const code = parseAuthorizationCode(result.url, nonce);
    return code === null ? null : { token: code, nonce, codeVerifier };
  },
};
