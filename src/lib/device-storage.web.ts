import type { StateStorage } from 'zustand/middleware';

export const plainStorage: StateStorage = localStorage;

/** A browser has no keychain. Its storage is private to the origin. */
export const secureStorage: StateStorage = localStorage;

export function addExternalChangeListener(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}

export function removeUserValues(userId: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.includes(userId)) localStorage.removeItem(key);
  }
}
