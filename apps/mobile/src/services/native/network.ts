import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../types';

/** Both fields are null while the state is unknown, which counts as online. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    // Any response proves connectivity, so a server error is not shown as being offline.
    reachabilityTest: () => Promise.resolve(true),
  });

  return {
    subscribe(listener) {
      const unsubscribeNetInfo = NetInfo.addEventListener((state) => listener(isOnline(state)));
      // iOS delivers no network changes to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });

      return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
