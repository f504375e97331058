import { act, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

function buildViewport({ center, zoom }) {
  const bounds = {
    west: center.lng - 0.02,
    south: center.lat - 0.02,
    east: center.lng + 0.02,
    north: center.lat + 0.02,
  };
  return { center, zoom, bounds };
}

export function FakeMapView({ ref, label, initialCamera, markers, onViewportChange, onPress }) {
  const moveCamera = (camera) => onViewportChange?.(buildViewport(camera), false);
  const handleReady = useEffectEvent(() => moveCamera(initialCamera));

  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(() => handleReady(), []);

  return (
    <View aria-label={label} onViewportChange={onViewportChange} onMapPress={onPress}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
          onDragEnd={marker.onDragEnd}
        />
      ))}
    </View>
  );
}

export function panMap(center) {
  act(() =>
    screen
      .getByLabelText('Store map')
      .props.onViewportChange(buildViewport({ center, zoom: 14 }), true),
  );
}
