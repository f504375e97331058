import 'leaflet/dist/leaflet.css';

import { circleMarker } from 'leaflet';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { Coordinate } from '../../src/lib/geo';
import type { MapViewport, MapViewProps } from '../../src/services/mapTypes';
import { createOutlineMap, type OutlineMap } from './createOutlineMap';
import { OutlineMarker } from './OutlineMarker';

const positionStyle = {
  radius: 8,
  color: 'white',
  fillColor: 'dodgerblue',
  fillOpacity: 1,
  interactive: false,
};

/** Stands in for Google Maps with neighbourhood outlines, which need no network. */
export function OutlineMapView({
  ref,
  label,
  markers,
  userPosition,
  isDark,
  ...props
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [outlineMap, setOutlineMap] = useState<OutlineMap>();
  const [{ initialCamera, bottomPadding = 0 }] = useState(props);
  const handlePress = useEffectEvent(({ lat, lng }: Coordinate) => props.onPress?.({ lat, lng }));
  const handleViewportChange = useEffectEvent((viewport: MapViewport, isGesture: boolean) =>
    props.onViewportChange?.(viewport, isGesture),
  );

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => outlineMap?.moveCamera(camera) }));

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const created = createOutlineMap(containerRef.current, bottomPadding, (viewport, isGesture) =>
      handleViewportChange(viewport, isGesture),
    );
    created.map.on('click', (event) => handlePress(event.latlng));
    created.moveCamera(initialCamera);
    setOutlineMap(created);
    return () => void created.map.remove();
  }, [initialCamera, bottomPadding]);

  useEffect(() => outlineMap?.setDark(isDark), [outlineMap, isDark]);

  useEffect(() => {
    const dot =
      outlineMap && userPosition && circleMarker(userPosition, positionStyle).addTo(outlineMap.map);
    return () => void dot?.remove();
  }, [outlineMap, userPosition]);

  return (
    <div
      ref={containerRef}
      role="application"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    >
      {outlineMap &&
        markers.map((marker) => (
          <OutlineMarker key={marker.key} map={outlineMap.map} marker={marker} />
        ))}
    </div>
  );
}
