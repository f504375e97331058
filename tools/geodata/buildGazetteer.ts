// Writes the file that the server's gazetteer embeds: a gzipped JSON array of entries.
import { writeFileSync } from 'node:fs';
import { constants, gzipSync } from 'node:zlib';

import type { Position } from 'geojson';

import { buildAliasEntries } from './aliases';
import type { Entry } from './entry';
import { buildKoreanEntries } from './korea';
import { buildWorldEntries } from './world';

const outputUrl = new URL('../../server/internal/gazetteer/gazetteer.json.gz', import.meta.url);
// One unit is about a metre. decode.go has the same constant.
const unitsPerDegree = 100_000;

/** Returns "lng lat lng lat ..." in units, each relative to the previous vertex. */
function encodeRing(ring: Position[]): string {
  const values = ring.flat().map((degrees) => Math.round(degrees * unitsPerDegree));
  return values.map((value, index) => value - (values[index - 2] ?? 0)).join(' ');
}

function serializeEntries(entries: Entry[]): string {
  const indexes = new Map(entries.map((entry, index) => [entry, index]));

  const records = entries.map(({ alternateNames, parent, center, polygons, ...fields }) => ({
    ...fields,
    alternateNames: [...new Set(alternateNames)].filter(
      (name) => name !== fields.koreanName && name !== fields.englishName,
    ),
    parentIndex: parent && indexes.get(parent),
    center: center?.map((degrees) => Math.round(degrees * unitsPerDegree) / unitsPerDegree),
    polygons: polygons?.map((polygon) => polygon.map(encodeRing)),
  }));
  return JSON.stringify(records);
}

const koreanEntries = buildKoreanEntries();
const aliasEntries = buildAliasEntries(koreanEntries);
const worldEntries = buildWorldEntries();

const content = serializeEntries([...koreanEntries, ...aliasEntries, ...worldEntries]);
writeFileSync(outputUrl, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
console.log(
  `Wrote ${koreanEntries.length} Korean areas, ${aliasEntries.length} aliases and ${worldEntries.length} world entries.`,
);
