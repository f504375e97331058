import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toast';
import type { Coordinate } from '../../lib/geo';
import { useServices } from '../../services/context';
import type { Geolocation, PositionResult } from '../../services/types';
import { useDevicePosition } from './locationState';

async function updateDevicePosition(
  geolocation: Geolocation,
  canPrompt: boolean,
): Promise<PositionResult> {
  const result = await geolocation.getCurrentPosition(canPrompt);
  useDevicePosition.setState({ result });
  return result;
}

/** Reads the position on mount, and on each return to the app, since the permission may have changed. */
export function useDevicePositionUpdates(): void {
  const { geolocation } = useServices();

  useEffect(() => {
    void updateDevicePosition(geolocation, true);
    return focusManager.subscribe(
      (isFocused) => isFocused && void updateDevicePosition(geolocation, false),
    );
  }, [geolocation]);
}

/** Returns the handler of a locate button. A toast explains a failure. */
export function useLocateDevice(onLocated: (coordinate: Coordinate) => void): () => void {
  const { t } = useTranslation();
  const { geolocation } = useServices();

  async function locateDevice(): Promise<void> {
    const result = await updateDevicePosition(geolocation, true);
    if (result.status === 'located') {
      onLocated(result.coordinate);
    } else {
      showToast(t(result.status === 'denied' ? 'map.locationDenied' : 'map.locationUnavailable'));
    }
  }

  return () => void locateDevice();
}
