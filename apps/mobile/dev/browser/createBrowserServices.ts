import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from '../../src/components/overlays/toast';
import type { Geolocation, Network, Services } from '../../src/services/types';
import { createImageFiles, imagePicker } from './images';
import { OutlineMapView } from './OutlineMapView';
import { signInProviders } from './signInProviders';

declare const process: { env: Record<string, string | undefined> };

const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

/** Stands in Hongdae, among the seeded stores. `?location=denied`, `unavailable` or `approximate` changes that. */
function createGeolocation(mode: string | null): Geolocation {
  return {
    getCurrentPosition: () =>
      Promise.resolve(
        mode === 'denied' || mode === 'unavailable'
          ? { status: mode }
          : {
              status: 'located',
              coordinate: { lat: 37.5548, lng: 126.9188 },
              accuracyMeters: mode === 'approximate' ? 3000 : 20,
            },
      ),
    openSettings: () => Promise.resolve(showToast('A phone opens its settings here')),
  };
}

export async function createBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);

  return {
    apiUrl:
      localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000',
    MapView: OutlineMapView,
    geolocation: createGeolocation(parameters.get('location')),
    imagePicker,
    imageFiles: await createImageFiles(),
    secureStorage: AsyncStorage,
    keyValueStorage: AsyncStorage,
    network,
    signInProviders,
    crashReporter: { reportError: console.error },
    openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
    copyText: (text) => navigator.clipboard.writeText(text),
    openWebSocket: (url) => new WebSocket(url),
    hideSplashScreen: () => undefined,
    async shareLink(_title, url) {
      await navigator.clipboard.writeText(url);
      showToast('Link copied. A phone opens its share sheet here');
    },
  };
}
