import { fontFamilies } from '@degul/theme';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semiboldFont from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { useEffect, useState } from 'react';

import { startSavingCache } from '../api/persistedCache';
import type { Services } from '../services/types';
import { connectServices } from './connectServices';
import { restoreState } from './restoreState';

const fonts = {
  [fontFamilies.regular]: regularFont,
  [fontFamilies.semibold]: semiboldFont,
  [fontFamilies.bold]: boldFont,
  Ionicons: ioniconsFont,
};

/** Returns true once the fonts and the stored state have loaded, or failed to. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const disconnectServices = connectServices(services);
    restoreState(services)
      .catch(services.crashReporter.reportError)
      .finally(() => setIsRestored(true));
    return disconnectServices;
  }, [services]);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    services.hideSplashScreen();
    return startSavingCache(services.keyValueStorage);
  }, [isReady, services]);

  return isReady;
}
