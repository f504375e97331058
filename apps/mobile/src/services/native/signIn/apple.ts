import { appleAuth } from '@invertase/react-native-apple-authentication';

import { getErrorCode } from '../errorCode';
import type { SignInAdapter } from './types';

export const appleSignIn: SignInAdapter = {
  async requestCredential(nonce) {
    try {
      // The library sends Apple the SHA-256 hash of the nonce.
      const { identityToken, authorizationCode } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
        nonce,
      });
      if (!identityToken) {
        throw new Error('Apple returned no identityToken');
      }
      return { token: identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
    } catch (error) {
      if (getErrorCode(error) === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
