import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

type PersistedState<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const nullStorage: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

/**
 * Creates state that is saved under `storageKey` once `restorePersistedState` has given it a storage.
 * An incompatible change to its shape needs zustand's `version` and `migrate` options, with a test.
 */
export function createPersistedState<State>(
  storageKey: string,
  initialState: State,
): PersistedState<State> {
  return create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => nullStorage),
      skipHydration: true,
    }),
  );
}

export async function restorePersistedState<State>(
  state: PersistedState<State>,
  storage: StateStorage,
): Promise<void> {
  state.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await state.persist.rehydrate();
}

export function resetState<State>(state: StoreApi<State>): void {
  state.setState(state.getInitialState(), true);
}
