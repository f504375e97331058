import { t } from 'i18next';
import { useCallback } from 'react';

import { showToast } from '../../components/overlays/toast';
import type { Coordinate } from '../../lib/geo';
import { useServices } from '../../services/context';
import { useDevicePosition } from './locationState';

/** Returns a function that reads the device position. Unless `isSilent`, a toast explains a failure. */
export function useLocateDevice(): (options?: {
  isSilent: boolean;
}) => Promise<Coordinate | undefined> {
  const { geolocation } = useServices();

  return useCallback(
    async (options) => {
      const result = await geolocation.getCurrentPosition();
      useDevicePosition.setState({ result });
      if (result.status === 'located') {
        return result.coordinate;
      }

      if (!options?.isSilent) {
        showToast(t(result.status === 'denied' ? 'map.locationDenied' : 'map.locationUnavailable'));
      }
      return undefined;
    },
    [geolocation],
  );
}
