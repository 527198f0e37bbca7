import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(): Connectivity {
  // The default reachability probe calls a third-party address. A failed request reports an unreachable server.
  configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  addEventListener((state) => store.setState(state.isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
