import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { secureStorage } from './secureStorage';

const mockEntries = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service, accessible }) => {
    mockEntries.set(service, { password, accessible });
    return { service };
  }),
}));

beforeEach(async () => {
  mockEntries.clear();
  await AsyncStorage.clear();
});

it('returns a stored value', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(await secureStorage.getItem('session')).toBe('tokens');
});

it('returns null for a removed value', async () => {
  await secureStorage.setItem('session', 'tokens');

  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('deletes the value of an earlier installation', async () => {
  mockEntries.set('session', { password: 'old tokens' });

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(mockEntries.size).toBe(0);
});

it('prevents a value from migrating to another device', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(mockEntries.get('session').accessible).toBe('ThisDeviceOnly');
});

it('rejects if the keychain does not store the value', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('session', 'tokens')).rejects.toThrow('key session');
});
