import { create } from 'zustand';

import type { Coordinate } from '../../lib/geo';
import type { PositionResult } from '../../services/types';

/** The latest answer of the geolocation service, or null before the map first asks. */
export const useDevicePosition = create<{ result: PositionResult | null }>(() => ({
  result: null,
}));

export function useDeviceCoordinate(): Coordinate | undefined {
  return useDevicePosition(({ result }) =>
    result?.status === 'located' ? result.coordinate : undefined,
  );
}
