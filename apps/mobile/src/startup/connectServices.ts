import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureHttpClient } from '../api/httpClient';
import { subscribeToSignOut } from '../auth/session';
import type { Services } from '../services/types';
import { clearAccountData, protectExpiredDrafts } from './clearAccountData';

/** Connects the app's singletons to `services` and returns the function that disconnects them. */
export function connectServices(services: Services): () => void {
  configureHttpClient(services.apiUrl);

  const unsubscribeNetwork = services.network.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const unsubscribeSession = subscribeToSignOut(() => clearAccountData(services));
  const unsubscribeSignIn = protectExpiredDrafts(services);

  return () => {
    unsubscribeSignIn();
    unsubscribeNetwork();
    appStateSubscription.remove();
    unsubscribeSession();
  };
}
