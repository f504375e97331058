import haversineDistance from 'haversine-distance';
import geohash from 'ngeohash';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const maxGeohashCellCount = 64;
/** A wider viewport exceeds the cell limit at every precision, and its cover is costly to list. */
const maxCoveredAreaSquareDegrees = 4;

export function getDistanceMeters(origin: Coordinate, destination: Coordinate): number {
  return Math.round(
    haversineDistance([origin.lng, origin.lat], [destination.lng, destination.lat]),
  );
}

export function formatDistance(meters: number): string {
  return meters < 1000 ? `${meters} m` : `${(meters / 1000).toFixed(1)} km`;
}

/** Limits `bounds` to what the API accepts. A box across the antimeridian is cut off there. */
export function clampBounds({ west, south, east, north }: Bounds): Bounds {
  return {
    west: Math.max(west, -180),
    south: Math.max(south, -90),
    east: east < west ? 180 : Math.min(east, 180),
    north: Math.min(north, 90),
  };
}

/** Returns the cells that cover `bounds` at precision 5 or else 4, or undefined above 64 cells. */
export function getGeohashCover({ west, south, east, north }: Bounds): string[] | undefined {
  if ((east - west) * (north - south) > maxCoveredAreaSquareDegrees) {
    return undefined;
  }
  return [5, 4]
    .map((precision) => geohash.bboxes(south, west, north, east, precision))
    .find((cells) => cells.length <= maxGeohashCellCount);
}
