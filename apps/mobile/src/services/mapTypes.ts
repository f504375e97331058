import type { ReactElement, Ref } from 'react';

import type { Bounds, Coordinate } from '../lib/geo';

export interface MapCamera {
  center: Coordinate;
  /** The Web Mercator zoom level for 256-point tiles. */
  zoom: number;
}

/** The part of the map above `bottomPadding`. */
export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapMarker {
  /** Must change when `content` does, because the native map draws the content once. */
  key: string;
  coordinate: Coordinate;
  label: string;
  /** Drawn with the middle of its bottom edge on the coordinate. */
  content: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: MapCamera;
  markers: MapMarker[];
  userPosition?: Coordinate;
  isDark: boolean;
  bottomPadding?: number;
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the map is ready and after each movement. */
  onViewportChange?: (viewport: MapViewport, isGesture: boolean) => void;
}
