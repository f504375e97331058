import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureHttpClient } from '../api/httpClient';
import { useSession } from '../auth/session';
import type { Services } from '../services/types';
import { clearAccountData } from './clearAccountData';

/** Connects the app's singletons to `services` and returns the function that disconnects them. */
export function connectServices(services: Services): () => void {
  configureHttpClient(services.apiUrl);

  const unsubscribeNetwork = services.network.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const unsubscribeSession = useSession.subscribe((current, previous) => {
    if (previous.session && !current.session) {
      clearAccountData(services);
    }
  });

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
    unsubscribeSession();
  };
}
