import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import Share from 'react-native-share';

import type { Services } from '../types';
import { environment } from './environment';
import { geolocation } from './geolocation';
import { GoogleMapView } from './GoogleMapView';
import { imageFiles } from './imageFiles';
import { imagePicker } from './imagePicker';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { signInProviders } from './signInProviders';

export function createNativeServices(): Services {
  const apiUrl = environment.getApiUrl();
  Sentry.init({ dsn: environment.getSentryDsn(), maxBreadcrumbs: 0 });

  return {
    apiUrl,
    MapView: GoogleMapView,
    geolocation,
    imagePicker,
    imageFiles,
    secureStorage,
    keyValueStorage: AsyncStorage,
    network: createNetwork(apiUrl),
    signInProviders,
    crashReporter: { reportError: (error) => Sentry.captureException(error) },
    shareLink: async (title, url) => {
      await Share.open({ title, url, failOnCancel: false });
    },
  };
}
