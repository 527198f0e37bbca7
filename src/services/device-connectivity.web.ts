import { createStore } from 'zustand';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(): Connectivity {
  const store = createStore(() => navigator.onLine);
  window.addEventListener('online', () => store.setState(true));
  window.addEventListener('offline', () => store.setState(false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
