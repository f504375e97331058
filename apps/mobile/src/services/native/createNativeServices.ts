import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import type { Services } from '../types';
import { environment } from './environment';
import { geolocation } from './geolocation';
import { imageFiles } from './imageFiles';
import { imagePicker } from './imagePicker';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { createCrashReporter } from './sentry/crashReporter';
import { createSignInProviders } from './signIn/signInProviders';

/** Must be called before the first render, or the splash screen hides by itself. */
export function createNativeServices(): Services {
  const crashReporter = createCrashReporter(environment.getSentryDsn());
  const apiUrl = environment.getApiUrl();
  SplashScreen.preventAutoHideAsync().catch(crashReporter.reportError);

  return {
    apiUrl,
    MapView: GoogleMapView,
    geolocation,
    imagePicker,
    imageFiles,
    secureStorage,
    keyValueStorage: AsyncStorage,
    network: createNetwork(apiUrl),
    signInProviders: createSignInProviders(),
    crashReporter,
    async shareLink(title, url) {
      await Share.open({ title, url, failOnCancel: false });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    openWebSocket: (url) => new WebSocket(url),
    hideSplashScreen: SplashScreen.hide,
  };
}
