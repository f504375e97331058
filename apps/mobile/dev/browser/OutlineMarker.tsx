import { divIcon, type Map as LeafletMap, marker as createMarker } from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinate } from '../../src/lib/geo';
import type { MapMarker } from '../../src/services/mapTypes';

export function OutlineMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent(({ lat, lng }: Coordinate) =>
    marker.onDragEnd?.({ lat, lng }),
  );
  const { lat, lng } = marker.coordinate;
  const draggable = marker.onDragEnd !== undefined;

  useEffect(() => {
    const icon = divIcon({ className: '', html: element, iconSize: [0, 0] });
    const layer = createMarker({ lat, lng }, { icon, draggable, keyboard: false }).addTo(map);
    layer.on('click', () => handlePress()).on('dragend', () => handleDragEnd(layer.getLatLng()));
    return () => void layer.remove();
  }, [map, element, lat, lng, draggable]);

  return createPortal(
    <div
      role="button"
      aria-label={marker.label}
      style={{ position: 'absolute', transform: 'translate(-50%, -100%)' }}
    >
      {marker.content}
    </div>,
    element,
  );
}
