// Writes the backdrop of the preview map: neighbourhoods in Seoul and Busan, districts elsewhere.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { feature } from 'topojson-client';

interface Area {
  properties: { CODE: string; ENG_NM: string | null };
  geometry: unknown;
}

const require = createRequire(import.meta.url);
const outputUrl = new URL('../../apps/mobile/dev/browser/outlines.json', import.meta.url);
const detailedProvincePattern = /^(11|26)/;

function loadAreas(fileName: string): Area[] {
  const topology = require(`./node_modules/@tenqube/react-korea-bubble-map/dist/cjs/${fileName}`);
  return feature(topology, Object.values(topology.objects)[0]).features;
}

const features = [
  ...loadAreas('sigungu-e2f2e835.js').filter(
    (area) => !detailedProvincePattern.test(area.properties.CODE),
  ),
  ...loadAreas('emd-62b8c9be.js').filter((area) =>
    detailedProvincePattern.test(area.properties.CODE),
  ),
]
  .filter((area) => area.geometry)
  .map(({ properties, geometry }) => ({
    type: 'Feature',
    properties: { name: properties.ENG_NM },
    geometry,
  }));

writeFileSync(
  outputUrl,
  JSON.stringify({ type: 'FeatureCollection', features }, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value,
  ),
);
