import { durationsMs } from '@degul/theme';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, type MapPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapViewport, MapViewProps } from '../../mapTypes';
import { toBounds, toCoordinate, toLatLng } from './coordinates';
import { darkMapStyle } from './darkMapStyle';
import { GoogleMapMarker } from './GoogleMapMarker';

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Returns null if the native view has no size yet, or was destroyed before it answered. */
async function readViewport(map: MapView): Promise<MapViewport | null> {
  try {
    const [{ center, zoom }, boundaries] = await Promise.all([
      map.getCamera(),
      map.getMapBoundaries(),
    ]);
    const bounds = toBounds(boundaries);
    if (zoom === undefined || bounds.north === bounds.south) {
      return null;
    }
    return { center: toCoordinate(center), zoom, bounds };
  } catch {
    return null;
  }
}

/** Fills its parent. Inside a scroll view, the native map keeps the drags that start on it. */
export function GoogleMapView({
  ref,
  label,
  initialCamera,
  markers,
  userPosition,
  isDark,
  bottomPadding = 0,
  onPress,
  onViewportChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  // The native map ignores camera commands until it is ready.
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera>(null);

  function moveCamera(camera: MapCamera): void {
    if (!isReadyRef.current) {
      pendingCameraRef.current = camera;
    } else if (isMotionReduced) {
      mapRef.current?.setCamera(toNativeCamera(camera));
    } else {
      mapRef.current?.animateCamera(toNativeCamera(camera), { duration: durationsMs.slow });
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  async function reportViewport(isGesture: boolean): Promise<void> {
    const viewport = mapRef.current && (await readViewport(mapRef.current));
    if (viewport) {
      onViewportChange?.(viewport, isGesture);
    }
  }

  function handleReady(): void {
    isReadyRef.current = true;
    if (pendingCameraRef.current) {
      moveCamera(pendingCameraRef.current);
      pendingCameraRef.current = null;
    }
    void reportViewport(false);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      customMapStyle={isDark ? darkMapStyle : []}
      // Android reads this only once, so the theme is applied through customMapStyle alone.
      userInterfaceStyle="light"
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      paddingAdjustmentBehavior="never"
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={handlePress}
      // A press on one of Google's place labels fires only this event.
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinate(nativeEvent.coordinate))}
      onRegionChangeComplete={(_region, details) => void reportViewport(details.isGesture === true)}
    >
      {markers.map((marker) => (
        <GoogleMapMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
