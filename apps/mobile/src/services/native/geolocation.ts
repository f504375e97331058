import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { Geolocation, PositionResult } from '../types';

const coarsePermission = 'android.permission.ACCESS_COARSE_LOCATION';
const finePermission = 'android.permission.ACCESS_FINE_LOCATION';

const maxPositionAgeMs = 60_000;
const timeoutMs = 10_000;
// On iOS the timeout keeps running while the permission dialog is open.
const timeoutWithPromptMs = 30_000;

/** Approximate location grants only the coarse permission, which is enough. */
async function obtainAndroidPermission(canPrompt: boolean): Promise<boolean> {
  const isGranted = await PermissionsAndroid.check(coarsePermission);
  if (isGranted || !canPrompt) {
    return isGranted;
  }

  const results = await PermissionsAndroid.requestMultiple([coarsePermission, finePermission]);
  return results[coarsePermission] === 'granted';
}

function readPosition({ canPrompt }: { canPrompt: boolean }): Promise<PositionResult> {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: !canPrompt,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return new Promise((resolve) => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      {
        // High accuracy fails on Android if only the coarse permission is granted.
        enableHighAccuracy: false,
        maximumAge: maxPositionAgeMs,
        timeout: canPrompt ? timeoutWithPromptMs : timeoutMs,
      },
    );
  });
}

export const geolocation: Geolocation = {
  async getCurrentPosition(canPrompt) {
    if (Platform.OS === 'ios') {
      return readPosition({ canPrompt });
    }

    // The library's own Android prompt asks for precise location again on every call.
    const isGranted = await obtainAndroidPermission(canPrompt);
    return isGranted ? readPosition({ canPrompt: false }) : { status: 'denied' };
  },
  openSettings: () => Linking.openSettings(),
};
