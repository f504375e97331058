import type { BoundingBox, LatLng } from 'react-native-maps';

import type { Bounds, Coordinate } from '../../../lib/geo';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function toBounds({ southWest, northEast }: BoundingBox): Bounds {
  return {
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  };
}
