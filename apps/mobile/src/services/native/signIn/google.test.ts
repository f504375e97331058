import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { googleSignIn } from './google';

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn().mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } }),
    signOut: jest.fn(),
    revokeAccess: jest.fn(),
  });
});

it('returns an ID token for the web client', async () => {
  const credential = await googleSignIn.requestCredential('nonce');

  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
  expect(credential).toEqual({ token: 'id-token' });
});

it('returns null on cancel', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.requestCredential('nonce')).toBeNull();
});

it('rejects without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));

  await expect(googleSignIn.requestCredential('nonce')).rejects.toThrow('Play services');
});

it('rejects a response without an ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

  await expect(googleSignIn.requestCredential('nonce')).rejects.toThrow('no idToken');
});

it('keeps the link on sign-out', async () => {
  await googleSignIn.endSession('signOut');

  expect(GoogleSignin.signOut).toHaveBeenCalled();
  expect(GoogleSignin.revokeAccess).not.toHaveBeenCalled();
});

it('removes the link on revocation', async () => {
  await googleSignIn.endSession('revoke');

  expect(GoogleSignin.revokeAccess).toHaveBeenCalled();
});

it('signs out even if revocation fails', async () => {
  GoogleSignin.revokeAccess.mockRejectedValue(new Error('network error'));

  await expect(googleSignIn.endSession('revoke')).rejects.toThrow('network error');

  expect(GoogleSignin.signOut).toHaveBeenCalled();
});
