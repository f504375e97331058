import { Platform } from 'react-native';

import { googleSignIn } from './google';
import { createSignInProviders } from './signInProviders';

function mockAdapter(token) {
  return { requestCredential: async (nonce) => ({ token, nonce }) };
}

jest.mock('./apple', () => ({ appleSignIn: mockAdapter('apple') }));
jest.mock('./AppleSignInButton', () => ({ AppleSignInButton: () => null }));
jest.mock('./google', () => ({
  googleSignIn: { ...mockAdapter('google'), endSession: jest.fn() },
}));
jest.mock('./kakao', () => ({ kakaoSignIn: mockAdapter('kakao') }));
jest.mock('./naver', () => ({ naverSignIn: mockAdapter('naver') }));

it.each([
  ['ios', 'platform', 'apple'],
  ['android', 'platform', 'google'],
  ['ios', 'regionalA', 'kakao'],
  ['android', 'regionalB', 'naver'],
])('on %s, provider %s is %s', async (os, provider, expectedToken) => {
  jest.replaceProperty(Platform, 'OS', os);

  const credential = await createSignInProviders().requestCredential(provider, 'nonce');

  expect(credential).toEqual({ token: expectedToken, nonce: 'nonce' });
});

it("does not offer Apple's button on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createSignInProviders().PlatformButton).toBeUndefined();
});

it('ends the session in the requested mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSignInProviders().endSession('platform', 'revoke');

  expect(googleSignIn.endSession).toHaveBeenCalledWith('revoke');
});

it('signs out of a provider that keeps no session', async () => {
  await expect(createSignInProviders().endSession('regionalB', 'signOut')).resolves.toBeUndefined();
});
