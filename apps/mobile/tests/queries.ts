import { screen, waitFor } from '@testing-library/react-native';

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

/** Waits for a request to `route` and returns the latest. */
export function findRequest(route) {
  return waitFor(() => {
    expect(listRequests(route)).not.toEqual([]);
    return listRequests(route).at(-1);
  });
}
