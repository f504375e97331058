import { darkTheme, lightTheme } from '@degul/theme';
import { type Map as LeafletMap, map as createMap } from 'leaflet';

import type { MapCamera, MapViewport } from '../../src/services/mapTypes';
import { addOutlines } from './outlines';

export interface OutlineMap {
  map: LeafletMap;
  moveCamera: (camera: MapCamera) => void;
  setDark: (isDark: boolean) => void;
}

export function createOutlineMap(
  container: HTMLElement,
  bottomPadding: number,
  onViewportChange: (viewport: MapViewport, isGesture: boolean) => void,
): OutlineMap {
  const map = createMap(container, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0.5,
    minZoom: 5,
    maxZoom: 19,
    inertia: false,
    trackResize: false,
  });
  const outlines = addOutlines(map);
  let isGesture = true;

  map.on('moveend', () => {
    const corner = map.getSize().subtract([0, bottomPadding]);
    const { lat: north, lng: west } = map.containerPointToLatLng([0, 0]);
    const { lat: south, lng: east } = map.containerPointToLatLng(corner);
    const center = { lat: (north + south) / 2, lng: (west + east) / 2 };
    onViewportChange(
      { center, zoom: map.getZoom(), bounds: { west, south, east, north } },
      isGesture,
    );
  });

  return {
    map,
    moveCamera({ center, zoom }) {
      isGesture = false;
      map.setView(
        map.unproject(map.project(center, zoom).add([0, bottomPadding / 2]), zoom),
        zoom,
        { animate: false },
      );
      isGesture = true;
    },
    setDark(isDark) {
      const colors = (isDark ? darkTheme : lightTheme).map;
      container.style.background = colors.water;
      outlines.setStyle({
        color: colors.road,
        weight: 2.5,
        fillColor: colors.land,
        fillOpacity: 1,
      });
    },
  };
}
