import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { initializeKakaoSDK } from '@react-native-kakao/core';
import { login } from '@react-native-kakao/user';
import { Platform } from 'react-native';

import type { SignInProviders } from '../types';
import { environment } from './environment';

async function requestPlatformToken(): Promise<string | null | undefined> {
  if (Platform.OS === 'ios') {
    return (await appleAuth.performRequest()).identityToken;
  }
  GoogleSignin.configure({ webClientId: environment.getGoogleWebClientId() });
  return (await GoogleSignin.signIn()).data?.idToken;
}

async function requestKakaoToken(): Promise<string | undefined> {
  await initializeKakaoSDK(environment.getKakaoAppKey());
  return (await login()).idToken;
}

export const signInProviders: SignInProviders = {
  platformBrand: Platform.OS === 'ios' ? 'apple' : 'google',
  async requestCredential(provider) {
    if (provider === 'regionalB') {
      throw new Error('provider regionalB is not configured');
    }
    const token = await (provider === 'platform' ? requestPlatformToken() : requestKakaoToken());
    return token ? { token } : null;
  },
};
