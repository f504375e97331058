import { screen, waitFor } from '@testing-library/react-native';

import { cacheStorageKey } from '../src/api/persistedCache';
import { listRequests } from './fakeApi';

export const getButton = (name) => screen.getByRole('button', { name });
export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

/** Presses each button in turn, waiting for it to appear. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await findButton(name));
  }
}

export async function pressTab(user, name) {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Waits for a request to `route` and returns the latest. */
export function findRequest(route) {
  return waitFor(() => {
    expect(listRequests(route)).not.toEqual([]);
    return listRequests(route).at(-1);
  });
}

/** Waits until the query cache on the device contains `text`, and returns that cache. */
export function findSavedCache(services, text) {
  return waitFor(() => {
    const savedCache = services.keyValueStorage.items.get(cacheStorageKey);
    expect(savedCache).toContain(text);
    return savedCache;
  });
}
