import '../src/i18n/language';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { queryClient } from '../src/api/queryClient';
import { resetApi } from './fakeApi';

// Records each zustand state, so that every test starts from the initial values.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createdStates = [];
  function createRecordedState(initializer) {
    createdStates.push(zustand.create(initializer));
    return createdStates.at(-1);
  }
  return {
    ...zustand,
    createdStates,
    create: (initializer) => (initializer ? createRecordedState(initializer) : createRecordedState),
  };
});

const discardingStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

/** Unmounts the app and clears its memory, as when the process ends. Device storage is untouched. */
export async function terminateApp() {
  await cleanupAsync();
  queryClient.clear();
  for (const state of jest.requireMock('zustand').createdStates) {
    state.persist?.setOptions({ storage: discardingStorage });
    state.setState(state.getInitialState(), true);
  }
}

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  await terminateApp();
  resetApi();
});
