import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export interface PersistedState {
  /** Loads the state from `storage` and saves each later change there. */
  restoreState: (storage: StateStorage) => Promise<void>;
  /** False if the storage could not be read. */
  isRestored: () => boolean;
  resetState: () => void;
}

const nullStorage: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

/**
 * Creates zustand state that is saved under `storageKey`.
 * An incompatible change to its shape needs zustand's `version` and `migrate` options, with a test.
 */
export function createPersistedState<State>(
  storageKey: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> & PersistedState {
  const state = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => nullStorage),
      skipHydration: true,
    }),
  );

  return Object.assign(state, {
    async restoreState(storage: StateStorage) {
      state.persist.setOptions({ storage: createJSONStorage(() => storage) });
      await state.persist.rehydrate();
    },
    isRestored: () => state.persist.hasHydrated(),
    resetState: () => void state.setState(initialState, true),
  });
}
