import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const apiUrl = 'https://degul.test';

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork(apiUrl).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('counts a server error as reachable', async () => {
  createNetwork(apiUrl);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

it('refreshes the state when the app returns to the foreground', () => {
  createNetwork(apiUrl).subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both listeners on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  AppState.addEventListener.mockReturnValueOnce({ remove: removeListener });
  const unsubscribe = createNetwork(apiUrl).subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
