import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { Geolocation, PositionResult } from '../types';

const positionOptions = { enableHighAccuracy: false, timeout: 10_000, maximumAge: 60_000 };

/** Approximate location grants only the coarse permission, which is enough. */
async function requestAndroidPermission(): Promise<boolean> {
  const coarsePermission = 'android.permission.ACCESS_COARSE_LOCATION';
  if (await PermissionsAndroid.check(coarsePermission)) {
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple([
    coarsePermission,
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
  return results[coarsePermission] === 'granted';
}

function readPosition(): Promise<PositionResult> {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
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
      positionOptions,
    );
  });
}

export const geolocation: Geolocation = {
  async getCurrentPosition() {
    if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
      return { status: 'denied' };
    }
    return readPosition();
  },
  openSettings: () => Linking.openSettings(),
};
