import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { geolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const located = { status: 'located', coordinate: { lat: 37.5, lng: 126.9 }, accuracyMeters: 40 };

beforeEach(() => {
  jest.clearAllMocks();
  NativeGeolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 37.5, longitude: 126.9, accuracy: 40 } }),
  );
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('returns the position', async () => {
    expect(await geolocation.getCurrentPosition(true)).toEqual(located);
  });

  it.each([true, false])('passes canPrompt %s on to the library', async (canPrompt) => {
    await geolocation.getCurrentPosition(canPrompt);

    expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: !canPrompt }),
    );
  });

  it.each([
    ['a denial', 'denied', 1],
    ['a missing signal', 'unavailable', 2],
    ['a timeout', 'unavailable', 3],
  ])('reports %s as %s', async (_failure, status, code) => {
    NativeGeolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code, PERMISSION_DENIED: 1 }),
    );

    expect(await geolocation.getCurrentPosition(true)).toEqual({ status });
  });
});

describe('on Android', () => {
  const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
  const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');

  function mockCoarsePermissionAnswer(answer) {
    requestPermissions.mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': answer,
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkPermission.mockResolvedValue(false);
  });

  it('accepts approximate location', async () => {
    mockCoarsePermissionAnswer('granted');

    expect(await geolocation.getCurrentPosition(true)).toEqual(located);
  });

  it.each(['denied', 'never_ask_again'])('reports the answer %s as denied', async (answer) => {
    mockCoarsePermissionAnswer(answer);

    expect(await geolocation.getCurrentPosition(true)).toEqual({ status: 'denied' });
  });

  it('does not prompt for a granted permission', async () => {
    checkPermission.mockResolvedValue(true);

    expect(await geolocation.getCurrentPosition(true)).toEqual(located);
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  it('does not prompt unless canPrompt', async () => {
    expect(await geolocation.getCurrentPosition(false)).toEqual({ status: 'denied' });
    expect(requestPermissions).not.toHaveBeenCalled();
  });
});
