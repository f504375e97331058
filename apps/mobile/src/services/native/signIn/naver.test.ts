import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { naverSignIn } from './naver';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomBytesAsync: async (byteCount) => nodeCrypto.randomBytes(byteCount),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function mockRedirect(query) {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `degul://auth/naver?${query}` });
}

function getAuthorizationQuery() {
  const [authorizationUrl] = openAuthSessionAsync.mock.lastCall;
  return Object.fromEntries(new URL(authorizationUrl).searchParams);
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://degul.test/';
  process.env.EXPO_PUBLIC_NAVER_CLIENT_ID = 'naver-client';
  mockRedirect('code=code&state=nonce&error=');
});

it('returns the authorization code with its PKCE verifier', async () => {
  const credential = await naverSignIn.requestCredential('nonce');

  expect(credential).toEqual({
    token: 'code',
    nonce: 'nonce',
    codeVerifier: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

it("requests an OpenID Connect code for the server's callback", async () => {
  await naverSignIn.requestCredential('nonce');

  expect(getAuthorizationQuery()).toMatchObject({
    response_type: 'code',
    scope: 'openid',
    client_id: 'naver-client',
    redirect_uri: 'https://degul.test/auth/naver/callback',
    state: 'nonce',
    nonce: 'nonce',
  });
});

it('sends the S256 challenge of the verifier', async () => {
  const { codeVerifier } = await naverSignIn.requestCredential('nonce');

  expect(getAuthorizationQuery()).toMatchObject({
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

it.each(['cancel', 'dismiss'])('returns null if the browser closes with %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await naverSignIn.requestCredential('nonce')).toBeNull();
});

it('returns null if the user declines consent', async () => {
  mockRedirect('error=access_denied&state=nonce');

  expect(await naverSignIn.requestCredential('nonce')).toBeNull();
});

it('rejects on any other error', async () => {
  mockRedirect('error=server_error&state=nonce');

  await expect(naverSignIn.requestCredential('nonce')).rejects.toThrow('server_error');
});

it('rejects the redirect of another request', async () => {
  mockRedirect('code=code&state=another-nonce');

  await expect(naverSignIn.requestCredential('nonce')).rejects.toThrow('state');
});
