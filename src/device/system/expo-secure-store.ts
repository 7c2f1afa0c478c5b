import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../../domain/ports/secure-store';

/** With the default accessibility, a background task on a locked iPhone could not read an item. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A `key` may hold only letters, digits, `.`, `-` and `_`. */
export class ExpoSecureStore implements SecureStore {
  getItem(key: string): Promise<string | null> {
    return getItemAsync(key, OPTIONS);
  }

  setItem(key: string, value: string): Promise<void> {
    return setItemAsync(key, value, OPTIONS);
  }

  deleteItem(key: string): Promise<void> {
    return deleteItemAsync(key, OPTIONS);
  }
}
