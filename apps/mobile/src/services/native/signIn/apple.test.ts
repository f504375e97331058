import { appleAuth } from '@invertase/react-native-apple-authentication';

import { appleSignIn } from './apple';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Operation: { LOGIN: 1 }, Error: { CANCELED: '1001' } },
}));

const { performRequest } = appleAuth;

beforeEach(() => {
  performRequest.mockReset();
  performRequest.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });
});

it('returns the ID token with the code that revocation needs', async () => {
  const credential = await appleSignIn.requestCredential('nonce');

  expect(credential).toEqual({ token: 'id-token', nonce: 'nonce', authorizationCode: 'code' });
});

it('passes the nonce unhashed', async () => {
  await appleSignIn.requestCredential('nonce');

  expect(performRequest).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce' }));
});

it('returns null on cancel', async () => {
  performRequest.mockRejectedValue({ code: '1001' });

  expect(await appleSignIn.requestCredential('nonce')).toBeNull();
});

it('rejects if authorization fails', async () => {
  performRequest.mockRejectedValue({ code: '1004' });

  await expect(appleSignIn.requestCredential('nonce')).rejects.toEqual({ code: '1004' });
});

it('rejects a response without an ID token', async () => {
  performRequest.mockResolvedValue({ identityToken: null });

  await expect(appleSignIn.requestCredential('nonce')).rejects.toThrow('no identityToken');
});
