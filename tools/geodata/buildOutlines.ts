// Writes the backdrop of the preview map: neighbourhoods in Seoul and Busan, districts elsewhere.
import { writeFileSync } from 'node:fs';

import type { Feature, MultiPolygon, Position } from 'geojson';

import { type Boundary, loadBoundaries } from './boundaries';
import { computeSquareMeters } from './geometry';

type Outline = Feature<MultiPolygon, { name: string | null }>;

const outputUrl = new URL('../../apps/mobile/dev/browser/outlines.json', import.meta.url);
const minIslandSquareMeters = 2_000_000;
// In square degrees; 1e-6 is about 10,000 m².
const minTriangleAreas = { land: 1e-6, district: 3e-5, neighborhood: 5e-8 };

function isInSeoulOrBusan({ code }: Boundary): boolean {
  return code.startsWith('11') || code.startsWith('26');
}

function buildOutline(name: string | null, coordinates: Position[][][]): Outline {
  return { type: 'Feature', properties: { name }, geometry: { type: 'MultiPolygon', coordinates } };
}

function roundCoordinate(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

// Drawn first, so that the gaps between neighbourhood polygons do not show as water.
const land = loadBoundaries('district', minTriangleAreas.land)
  .filter(isInSeoulOrBusan)
  .map(({ polygons }) => buildOutline(null, polygons));

const districts = loadBoundaries('district', minTriangleAreas.district)
  .filter((boundary) => !isInSeoulOrBusan(boundary))
  .map(({ englishName, polygons }) =>
    buildOutline(
      englishName,
      polygons.filter((polygon) => computeSquareMeters(polygon) >= minIslandSquareMeters),
    ),
  );

const neighborhoods = loadBoundaries('neighborhood', minTriangleAreas.neighborhood)
  .filter(isInSeoulOrBusan)
  .map(({ englishName, polygons }) => buildOutline(englishName, polygons));

const features = [...land, ...districts, ...neighborhoods].filter(
  ({ geometry }) => geometry.coordinates.length > 0,
);
writeFileSync(outputUrl, JSON.stringify({ type: 'FeatureCollection', features }, roundCoordinate));
