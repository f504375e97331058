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

async function startApp(services, name, params) {
  render(<App services={services} initialState={buildNavigationState(name, params)} />);
  await act(async () => undefined);
}

/** Starts the whole app on the route `name`, with stand-in services. `viewer` is the signed-in user. */
export async function renderScreen(
  name,
  { params, viewer, isOnline = true, prepareServices } = {},
) {
  const services = createTestServices(isOnline);
  if (viewer) {
    mockRoute('GET /me', () => getSession().user);
    await services.secureStorage.setItem(
      'session',
      JSON.stringify({ version: 1, state: { session: buildSession(viewer) } }),
    );
  }
  await prepareServices?.(services);
  await startApp(services, name, params);

  async function restartApp() {
    await terminateApp();
    await startApp(services, name, params);
  }
  return { user: userEvent.setup(), services, restartApp };
}
