import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { parseOrNull } from '@/domain/validation';
import { addExternalChangeListener, plainStorage } from '@/lib/device-storage';

/**
 * Creates a store that is saved on the device under `key`.
 * Every field of `schema` needs a `fallback`, which supplies the initial value and replaces an invalid one.
 */
export function createPersistedStore<State extends object>(
  key: string,
  schema: v.GenericSchema<unknown, State>,
  storage: StateStorage = plainStorage,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => v.parse(schema, {}), {
      name: key,
      storage: createJSONStorage(() => storage),
      merge: (storedState, defaultState) => parseOrNull(schema, storedState) ?? defaultState,
    }),
  );
  // Otherwise a second browser tab would stay signed in after a sign-out, and write its stale state back.
  addExternalChangeListener(key, () => void store.persist.rehydrate());
  return store;
}
