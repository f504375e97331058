import type { Provider } from '@degul/api-client';
import { Platform } from 'react-native';

import type { SignInProviders } from '../../types';
import { appleSignIn } from './apple';
import { AppleSignInButton } from './AppleSignInButton';
import { googleSignIn } from './google';
import { kakaoSignIn } from './kakao';
import { naverSignIn } from './naver';
import type { SignInAdapter } from './types';

export function createSignInProviders(): SignInProviders {
  const isIos = Platform.OS === 'ios';
  const adapters: Record<Provider, SignInAdapter> = {
    platform: isIos ? appleSignIn : googleSignIn,
    regionalA: kakaoSignIn,
    regionalB: naverSignIn,
  };

  return {
    platformBrand: isIos ? 'apple' : 'google',
    PlatformButton: isIos ? AppleSignInButton : undefined,
    requestCredential: (provider, nonce) => adapters[provider].requestCredential(nonce),
    async endSession(provider, mode) {
      await adapters[provider].endSession?.(mode);
    },
  };
}
