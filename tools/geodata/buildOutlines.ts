// Writes the backdrop of the preview map: neighbourhoods in Seoul and Busan, districts elsewhere.
import { writeFileSync } from 'node:fs';

import { simplify } from '@turf/simplify';
import type { Feature, MultiPolygon, Position } from 'geojson';

import { type Boundary, loadBoundaries } from './boundaries';
import { computeSquareMeters } from './geometry';

type Outline = Feature<MultiPolygon, { name: string | null }>;

const outputUrl = new URL('../../apps/mobile/dev/browser/outlines.json', import.meta.url);
const minIslandSquareMeters = 2_000_000;
// About 300 m.
const toleranceDegrees = 0.003;

function isInSeoulOrBusan({ code }: Boundary): boolean {
  return code.startsWith('11') || code.startsWith('26');
}

function buildOutline(name: string | null, coordinates: Position[][][]): Outline {
  return { type: 'Feature', properties: { name }, geometry: { type: 'MultiPolygon', coordinates } };
}

function roundCoordinate(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

/** Removes small islands and fine detail. */
function simplifyPolygons(polygons: Position[][][]): Position[][][] {
  const coordinates = polygons.filter(
    (polygon) => computeSquareMeters(polygon) >= minIslandSquareMeters,
  );
  const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates };
  return simplify(geometry, { tolerance: toleranceDegrees, highQuality: true }).coordinates;
}

// Drawn first, so that the gaps between the other polygons do not show as water.
const land = loadBoundaries('province').map((province) =>
  buildOutline(
    null,
    isInSeoulOrBusan(province) ? province.polygons : simplifyPolygons(province.polygons),
  ),
);

const districts = loadBoundaries('district')
  .filter((district) => !isInSeoulOrBusan(district))
  .map(({ englishName, polygons }) => buildOutline(englishName, simplifyPolygons(polygons)));

const neighborhoods = loadBoundaries('neighborhood')
  .filter(isInSeoulOrBusan)
  .map(({ englishName, polygons }) => buildOutline(englishName, polygons));

const features = [...land, ...districts, ...neighborhoods].filter(
  ({ geometry }) => geometry.coordinates.length > 0,
);
writeFileSync(outputUrl, JSON.stringify({ type: 'FeatureCollection', features }, roundCoordinate));
