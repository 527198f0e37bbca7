/** Synchronous key-value storage, so that the first render already has the session and the theme. */
import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { StateStorage } from 'zustand/middleware';

export const plainStorage: StateStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

// iOS can launch the app while the device is locked, when the default accessibility makes a read throw.
const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key, SECURE_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
};

/** Calls `listener` when another instance of the app writes `key`. A phone runs only one instance. */
export const addExternalChangeListener: (key: string, listener: () => void) => void = () => undefined;

/** Removes the plain values of one account, whose keys all contain `userId`. */
export function removeUserValues(userId: string): void {
  for (const key of Storage.getAllKeysSync()) {
    if (key.includes(userId)) Storage.removeItemSync(key);
  }
}
