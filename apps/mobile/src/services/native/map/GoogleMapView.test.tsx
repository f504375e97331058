import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { darkMapStyle } from './darkMapStyle';
import { GoogleMapView } from './GoogleMapView';

const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn(), getMapBoundaries: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const center = { lat: 37.5, lng: 126.5 };
const nativeCenter = { latitude: 37.5, longitude: 126.5 };
const viewport = { center, zoom: 14, bounds: { west: 126, south: 37, east: 127, north: 38 } };

function renderMap(props = {}) {
  render(
    <GoogleMapView label="Map" initialCamera={viewport} markers={[]} isDark={false} {...props} />,
  );
  return screen.getByLabelText('Map');
}

function buildMarker(overrides = {}) {
  return { key: 'store', label: 'Store', coordinate: center, content: <View />, ...overrides };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMap.getCamera.mockResolvedValue({ center: nativeCenter, zoom: 14 });
  mockMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 37, longitude: 126 },
    northEast: { latitude: 38, longitude: 127 },
  });
});

afterEach(() => {
  jest.useRealTimers();
});

it('reports the viewport when the map is ready', async () => {
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });

  await fireEventAsync(map, 'mapReady');

  expect(onViewportChange).toHaveBeenCalledWith(viewport, false);
});

it.each([true, false])('reports a movement with isGesture %s', async (isGesture) => {
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });

  await fireEventAsync(map, 'regionChangeComplete', {}, { isGesture });

  expect(onViewportChange).toHaveBeenCalledWith(viewport, isGesture);
});

it('reports no viewport before the native view has a size', async () => {
  mockMap.getMapBoundaries.mockResolvedValue({ southWest: nativeCenter, northEast: nativeCenter });
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });

  await fireEventAsync(map, 'mapReady');

  expect(onViewportChange).not.toHaveBeenCalled();
});

it('reports no viewport after the native view is destroyed', async () => {
  mockMap.getMapBoundaries.mockRejectedValue(new Error('map view is null'));
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });

  await fireEventAsync(map, 'mapReady');

  expect(onViewportChange).not.toHaveBeenCalled();
});

it('defers a camera move until the map is ready', async () => {
  const ref = createRef();
  const map = renderMap({ ref });

  ref.current.moveCamera({ center, zoom: 16 });
  expect(mockMap.animateCamera).not.toHaveBeenCalled();
  await fireEventAsync(map, 'mapReady');

  expect(mockMap.animateCamera.mock.lastCall[0]).toMatchObject({ center: nativeCenter, zoom: 16 });
});

it.each(['press', 'poiClick'])('reports the coordinate of a %s event', (eventName) => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  fireEvent(map, eventName, { nativeEvent: { coordinate: nativeCenter } });

  expect(onPress).toHaveBeenCalledWith(center);
});

it('reports a marker press only to the marker', () => {
  const onPress = jest.fn();
  const marker = buildMarker({ onPress: jest.fn() });
  const map = renderMap({ onPress, markers: [marker] });
  const event = { nativeEvent: { action: 'marker-press', coordinate: nativeCenter } };

  fireEvent(screen.getByLabelText('Store'), 'press', event);
  fireEvent(map, 'press', event);

  expect(marker.onPress).toHaveBeenCalled();
  expect(onPress).not.toHaveBeenCalled();
});

it('reports the coordinate of a dragged marker', () => {
  const marker = buildMarker({ onDragEnd: jest.fn() });
  renderMap({ markers: [marker] });

  fireEvent(screen.getByLabelText('Store'), 'dragEnd', {
    nativeEvent: { coordinate: nativeCenter },
  });

  expect(marker.onDragEnd).toHaveBeenCalledWith(center);
});

it("stops tracking a marker's view after the first draw", () => {
  jest.useFakeTimers();
  renderMap({ markers: [buildMarker()] });
  expect(screen.getByLabelText('Store')).toHaveProp('tracksViewChanges', true);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Store')).toHaveProp('tracksViewChanges', false);
});

it('applies the dark style', () => {
  expect(renderMap({ isDark: true })).toHaveProp('customMapStyle', darkMapStyle);
});
