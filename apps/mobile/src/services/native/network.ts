import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'HEAD' });

  return {
    // Both fields are null while the state is unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
