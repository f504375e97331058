import { create } from 'zustand';

import type { Coordinate } from '../../lib/geo';
import { createPersistedState } from '../../lib/persistedState';
import type { MapCamera } from '../../services/mapTypes';
import type { PositionResult } from '../../services/types';

export const capitalCamera: MapCamera = { center: { lat: 37.5665, lng: 126.978 }, zoom: 11.5 };

/** The place that was last chosen in the map's search box. */
export const useSearchedPlace = createPersistedState<{ place: MapCamera | null }>(
  'searched-place',
  { place: null },
);

/** The latest answer of the geolocation service, or null before the map first asks. */
export const useDevicePosition = create<{ result: PositionResult | null }>(() => ({
  result: null,
}));

export function useDeviceCoordinate(): Coordinate | undefined {
  return useDevicePosition(({ result }) =>
    result?.status === 'located' ? result.coordinate : undefined,
  );
}
