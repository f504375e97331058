import { initializeKakaoSDK } from '@react-native-kakao/core';
import {
  isKakaoTalkLoginAvailable,
  type KakaoLoginToken,
  login,
  logout,
  me,
} from '@react-native-kakao/user';

import { environment } from '../environment';
import { getErrorCode } from '../errorCode';
import type { SignInAdapter } from './types';

/** `Cancelled` is a closed login screen, and `AccessDenied` is Cancel on the consent screen. */
function isCancellation(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'Cancelled' || code === 'AccessDenied';
}

/** Falls back to the account login in a browser if KakaoTalk fails, as it does when signed out. */
async function requestToken(nonce: string): Promise<KakaoLoginToken> {
  if (await isKakaoTalkLoginAvailable()) {
    try {
      return await login({ nonce });
    } catch (error) {
      if (isCancellation(error)) {
        throw error;
      }
    }
  }
  return login({ nonce, useKakaoAccountLogin: true });
}

export const kakaoSignIn: SignInAdapter = {
  async requestCredential(nonce) {
    await initializeKakaoSDK(environment.getKakaoAppKey());
    try {
      const { idToken } = await requestToken(nonce);
      if (!idToken) {
        throw new Error('Kakao returned no idToken; enable OpenID Connect in the Kakao console');
      }

      // Kakao unlinks a new user whose profile is not requested within 24 hours.
      await me();
      return { token: idToken, nonce };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },

  // The server revokes the link, so both modes only log out.
  async endSession() {
    await initializeKakaoSDK(environment.getKakaoAppKey());
    try {
      await logout();
    } catch {
      // The request fails offline and after revocation. The SDK deletes its tokens regardless.
    }
  },
};
