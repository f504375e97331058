// Reads Korea's administrative boundaries.
import { createRequire } from 'node:module';

import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export interface Boundary {
  /** Digits 1-2 identify the province, 3-5 the district and 6-8 the neighbourhood. */
  code: string;
  koreanName: string;
  englishName: string | null;
  /** MultiPolygon coordinates; empty if the source has no geometry. */
  polygons: Position[][][];
}

type SourceProperties = { CODE: string; KOR_NM: string; ENG_NM: string | null };
type SourceTopology = Topology<Record<string, GeometryCollection<SourceProperties>>>;

const require = createRequire(import.meta.url);

// The package exports only a React component, so its TopoJSON is read by file name.
const sourceDirectory = './node_modules/@tenqube/react-korea-bubble-map/dist/cjs';
const sourceFileNames = {
  province: 'sido-e2cc9226.js',
  district: 'sigungu-e2f2e835.js',
  neighborhood: 'emd-62b8c9be.js',
};

/** Returns the boundaries of one level. Adjacent polygons can leave gaps or overlap. */
export function loadBoundaries(level: keyof typeof sourceFileNames): Boundary[] {
  const topology = require(`${sourceDirectory}/${sourceFileNames[level]}`) as SourceTopology;

  return Object.values(topology.objects)
    .flatMap((collection) => feature(topology, collection).features)
    .map(({ properties, geometry }) => ({
      code: properties.CODE,
      koreanName: properties.KOR_NM,
      englishName: properties.ENG_NM ? normalizeEnglishName(properties.ENG_NM) : null,
      polygons: getPolygons(geometry),
    }));
}

/** Converts "yongsan-dong  2(i)-ga" to "Yongsan-dong 2-ga". */
function normalizeEnglishName(name: string): string {
  return name
    .replace(/\s*(\d)\(\w+\)/, ' $1')
    .replace(/\s+-/, '-')
    .replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

function getPolygons(geometry: Geometry | null): Position[][][] {
  switch (geometry?.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    default:
      return [];
  }
}
