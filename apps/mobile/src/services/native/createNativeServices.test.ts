import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

// These adapters have their own tests.
jest.mock('./geolocation', () => ({}));
jest.mock('./imageFiles', () => ({}));
jest.mock('./imagePicker', () => ({}));
jest.mock('./map/GoogleMapView', () => ({}));
jest.mock('./network', () => ({ createNetwork: () => ({}) }));
jest.mock('./secureStorage', () => ({}));
jest.mock('./sentry/crashReporter', () => ({ createCrashReporter: () => ({}) }));
jest.mock('./signIn/signInProviders', () => ({ createSignInProviders: () => ({}) }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://degul.test';
  jest.clearAllMocks();
});

it('names the variable if the API URL is missing', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL must be set');
});

it('keeps the splash screen visible', () => {
  createNativeServices();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createNativeServices().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('does not treat a canceled share as an error', async () => {
  await createNativeServices().shareLink('Degul', 'https://degul.test/p/1');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createNativeServices().openUrl('nmap://route')).rejects.toThrow('Unable to open');
});
