import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from './device';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Like `setState`, and resolves once the new state is stored. */
  saveState: (update: Partial<State>) => Promise<void>;
}

/** A zustand store kept under `key`. A change to a stored shape needs a new version and `migrate`. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Promise<PersistedStore<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return {
    ...store,
    async saveState(update) {
      await store.setState(update);
    },
  };
}
