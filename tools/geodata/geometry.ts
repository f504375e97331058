import { area } from '@turf/area';
import type { Position } from 'geojson';
import polylabel from 'polylabel';

import type { Point } from './entry';

const centerPrecisionDegrees = 0.0001;

export function computeSquareMeters(polygon: Position[][]): number {
  return area({ type: 'Polygon', coordinates: polygon });
}

/** Returns the point deepest inside the largest polygon, or undefined if `polygons` is empty. */
export function findInteriorPoint(polygons: Position[][][]): Point | undefined {
  const [largest] = [...polygons].sort(
    (left, right) => computeSquareMeters(right) - computeSquareMeters(left),
  );
  if (!largest) {
    return undefined;
  }

  const [lng, lat] = polylabel(largest as Point[][], centerPrecisionDegrees);
  return [lng, lat];
}

/** Returns the median of each axis, which for two points is their midpoint. */
export function computeMedianPoint(points: Point[]): Point {
  return [computeMedian(points.map(([lng]) => lng)), computeMedian(points.map(([, lat]) => lat))];
}

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  if (lower === undefined || upper === undefined) {
    throw new Error('values must not be empty');
  }
  return (lower + upper) / 2;
}
