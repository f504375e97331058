import { darkTheme, durationsMs } from '@degul/theme';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Coordinate } from '../../lib/geo';
import type { MapViewProps } from '../mapTypes';

const darkMapStyle = [
  { elementType: 'geometry', stylers: [{ color: darkTheme.map.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkTheme.colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkTheme.map.land }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkTheme.map.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: darkTheme.map.water }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: darkTheme.map.park }] },
];

const toLatLng = ({ lat, lng }: Coordinate): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinate = ({ latitude, longitude }: LatLng): Coordinate => ({
  lat: latitude,
  lng: longitude,
});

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

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      mapRef.current?.animateCamera(
        { center: toLatLng(center), zoom },
        { duration: durationsMs.slow },
      ),
  }));

  async function reportViewport(isGesture: boolean): Promise<void> {
    if (!mapRef.current) {
      return;
    }
    const [camera, { southWest, northEast }] = await Promise.all([
      mapRef.current.getCamera(),
      mapRef.current.getMapBoundaries(),
    ]);
    const bounds = {
      west: southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    };
    onViewportChange?.(
      { center: toCoordinate(camera.center), zoom: camera.zoom ?? initialCamera.zoom, bounds },
      isGesture,
    );
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={{
        center: toLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      customMapStyle={isDark ? darkMapStyle : []}
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onPress={(event) => onPress?.(toCoordinate(event.nativeEvent.coordinate))}
      onMapReady={() => void reportViewport(false)}
      onRegionChangeComplete={(_region, details) => void reportViewport(details.isGesture === true)}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.coordinate)}
          accessibilityLabel={marker.label}
          draggable={marker.onDragEnd !== undefined}
          onPress={marker.onPress}
          onDragEnd={(event) => marker.onDragEnd?.(toCoordinate(event.nativeEvent.coordinate))}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
