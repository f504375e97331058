import { type RefObject, useEffect, useRef, useState } from 'react';

import type { Bounds, Coordinate } from '../../lib/geo';
import type { MapHandle, MapViewport } from '../../services/mapTypes';
import { useDeviceCoordinate } from './locationState';

const neighborhoodZoom = 14;

interface MapViewportState {
  mapRef: RefObject<MapHandle | null>;
  zoom: number | undefined;
  /** The viewport whose stores are shown. It follows the map, except after a gesture. */
  searchedArea: { bounds: Bounds; center: Coordinate } | undefined;
  canSearchArea: boolean;
  searchArea: () => void;
  moveCamera: (center: Coordinate, zoom?: number) => void;
  handleViewportChange: (viewport: MapViewport, isGesture: boolean) => void;
}

/** A change of `filterKey` searches the current viewport. */
export function useMapViewport(filterKey: string): MapViewportState {
  const mapRef = useRef<MapHandle>(null);
  const hasMovedRef = useRef(false);
  const [viewport, setViewport] = useState<MapViewport>();
  const [searchedArea, setSearchedArea] = useState<MapViewport>();
  const deviceCoordinate = useDeviceCoordinate();
  const isMapReady = viewport !== undefined;

  const [searchedFilterKey, setSearchedFilterKey] = useState(filterKey);
  if (filterKey !== searchedFilterKey) {
    setSearchedFilterKey(filterKey);
    setSearchedArea(viewport);
  }

  // The first position centres the map, unless the user has already chosen what to look at.
  useEffect(() => {
    if (isMapReady && deviceCoordinate && !hasMovedRef.current) {
      hasMovedRef.current = true;
      mapRef.current?.moveCamera({ center: deviceCoordinate, zoom: neighborhoodZoom });
    }
  }, [isMapReady, deviceCoordinate]);

  return {
    mapRef,
    zoom: viewport?.zoom,
    searchedArea,
    canSearchArea: viewport !== searchedArea,
    searchArea: () => setSearchedArea(viewport),
    moveCamera(center, zoom = neighborhoodZoom) {
      hasMovedRef.current = true;
      mapRef.current?.moveCamera({ center, zoom });
    },
    handleViewportChange(newViewport, isGesture) {
      hasMovedRef.current ||= isGesture;
      setViewport(newViewport);
      if (!isGesture) {
        setSearchedArea(newViewport);
      }
    },
  };
}
