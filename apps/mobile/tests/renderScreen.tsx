import { act, render, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { getSession } from '../src/auth/session';
import { createTestServices } from './createTestServices';
import { mockRoute } from './fakeApi';
import { buildSession } from './fixtures';
import { terminateApp } from './resetApp';

const tabNames = ['Feed', 'Map', 'Search', 'Me'];

function buildNavigationState(name, params) {
  if (tabNames.includes(name)) {
    return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
  }
  return { routes: [{ name: 'Tabs' }, { name, params }] };
}

/** Starts the whole app with stand-in services. `viewer` is the signed-in user. */
export async function renderApp({ initialState, viewer, isOnline, prepareServices } = {}) {
  const services = createTestServices({ isOnline });
  if (viewer) {
    mockRoute('GET /me', () => getSession().user);
    await services.secureStorage.setItem(
      'session',
      JSON.stringify({ version: 1, state: { session: buildSession(viewer) } }),
    );
  }
  await prepareServices?.(services);

  async function startApp() {
    render(<App services={services} initialState={initialState} />);
    await act(async () => undefined);
  }
  await startApp();

  return {
    user: userEvent.setup(),
    services,
    setOnline: (newIsOnline) => act(() => services.network.setOnline(newIsOnline)),
    async restartApp() {
      await terminateApp();
      await startApp();
    },
  };
}

/** Starts the whole app on the route `name`. It takes the options of `renderApp`. */
export function renderScreen(name, { params, ...options } = {}) {
  return renderApp({ ...options, initialState: buildNavigationState(name, params) });
}
