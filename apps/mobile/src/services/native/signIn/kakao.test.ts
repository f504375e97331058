import { isKakaoTalkLoginAvailable, login, logout, me } from '@react-native-kakao/user';

import { kakaoSignIn } from './kakao';

jest.mock('@react-native-kakao/core', () => ({ initializeKakaoSDK: jest.fn() }));
jest.mock('@react-native-kakao/user', () => ({
  isKakaoTalkLoginAvailable: jest.fn(),
  login: jest.fn(),
  logout: jest.fn(),
  me: jest.fn(),
}));

const talkLoginOptions = { nonce: 'nonce' };
const accountLoginOptions = { nonce: 'nonce', useKakaoAccountLogin: true };

beforeEach(() => {
  process.env.EXPO_PUBLIC_KAKAO_APP_KEY = 'app-key';
  jest.clearAllMocks();
  isKakaoTalkLoginAvailable.mockResolvedValue(true);
  login.mockResolvedValue({ idToken: 'id-token' });
});

it('returns the ID token from KakaoTalk', async () => {
  const credential = await kakaoSignIn.requestCredential('nonce');

  expect(login.mock.calls).toEqual([[talkLoginOptions]]);
  expect(credential).toEqual({ token: 'id-token', nonce: 'nonce' });
});

it('requests the profile, which completes the link', async () => {
  await kakaoSignIn.requestCredential('nonce');

  expect(me).toHaveBeenCalled();
});

it('uses the account login without KakaoTalk', async () => {
  isKakaoTalkLoginAvailable.mockResolvedValue(false);

  await kakaoSignIn.requestCredential('nonce');

  expect(login.mock.calls).toEqual([[accountLoginOptions]]);
});

it('falls back to the account login if KakaoTalk fails', async () => {
  login.mockRejectedValueOnce({ code: 'Unknown' });

  await kakaoSignIn.requestCredential('nonce');

  expect(login.mock.calls).toEqual([[talkLoginOptions], [accountLoginOptions]]);
});

it.each(['Cancelled', 'AccessDenied'])('returns null without a fallback on %s', async (code) => {
  login.mockRejectedValue({ code });

  expect(await kakaoSignIn.requestCredential('nonce')).toBeNull();
  expect(login).toHaveBeenCalledTimes(1);
});

it('rejects if both logins fail', async () => {
  login.mockRejectedValue({ code: 'Misconfigured' });

  await expect(kakaoSignIn.requestCredential('nonce')).rejects.toEqual({ code: 'Misconfigured' });
});

it('rejects a response without an ID token', async () => {
  login.mockResolvedValue({ accessToken: 'access-token' });

  await expect(kakaoSignIn.requestCredential('nonce')).rejects.toThrow('enable OpenID Connect');
});

it('ends a session whose link the server has revoked', async () => {
  logout.mockRejectedValue({ code: 'InvalidToken' });

  await kakaoSignIn.endSession('revoke');

  expect(logout).toHaveBeenCalled();
});
