import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { KeyValueStorage } from '../types';

// The iOS keychain survives a reinstall and AsyncStorage does not. Each entry therefore has a marker
// in AsyncStorage, and an entry without one belongs to an earlier installation.
function getMarkerKey(key: string): string {
  return `keychain-marker:${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      await Keychain.resetGenericPassword({ service: key });
      return null;
    }

    const entry = await Keychain.getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`the keychain did not store key ${key}`);
    }
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
