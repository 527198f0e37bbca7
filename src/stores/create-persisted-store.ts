import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { addExternalChangeListener, plainStorage } from '@/lib/device-storage';

/**
 * Creates a store that is saved on the device under `key`.
 * Every field of `schema` needs `.catch(default)`, which supplies the initial value and replaces an invalid one.
 */
export function createPersistedStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
  storage: StateStorage = plainStorage,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => schema.parse({}), {
      name: key,
      storage: createJSONStorage(() => storage),
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
  // Otherwise a second browser tab would stay signed in after a sign-out, and write its stale state back.
  addExternalChangeListener(key, () => void store.persist.rehydrate());
  return store;
}
