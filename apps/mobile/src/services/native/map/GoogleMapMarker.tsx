import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../../mapTypes';
import { toCoordinate, toLatLng } from './coordinates';

// The map has no event for the first draw of a marker's content, so this is an upper bound.
const firstDrawDurationMs = 500;
const bottomCenter = { x: 0.5, y: 1 };

export function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  // While a marker tracks view changes, the map rasterizes it on every frame.
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), firstDrawDurationMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={bottomCenter}
      accessibilityLabel={marker.label}
      tracksViewChanges={!isDrawn}
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) => marker.onDragEnd?.(toCoordinate(event.nativeEvent.coordinate))}
    >
      {/* The marker takes its size from its first native child, so that view must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
