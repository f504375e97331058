import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { environment } from '../environment';
import type { SignInAdapter } from './types';

function configureSdk(): void {
  GoogleSignin.configure({ webClientId: environment.getGoogleWebClientId() });
}

export const googleSignIn: SignInAdapter = {
  // The library's free edition cannot send a nonce.
  async requestCredential() {
    configureSdk();
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });

    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    if (!response.data.idToken) {
      throw new Error('Google returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
    }
    return { token: response.data.idToken };
  },

  async endSession(mode) {
    configureSdk();
    try {
      if (mode === 'revoke') {
        await GoogleSignin.revokeAccess();
      }
    } finally {
      await GoogleSignin.signOut();
    }
  },
};
