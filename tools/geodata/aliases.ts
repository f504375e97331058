// Builds the entries of shopping areas and stations from data/aliases.csv.
import type { Entry } from './entry';
import { computeMedianPoint } from './geometry';
import { readTable, splitList } from './tables';

type AliasRow = Record<'koreanName' | 'englishName' | 'neighborhoods' | 'alternateNames', string>;

const aliasDefaults = { zoom: 15, prominence: 75 };

/** Throws if an alias names a neighbourhood that `koreanEntries` lacks. */
export function buildAliasEntries(koreanEntries: Entry[]): Entry[] {
  return readTable<AliasRow>('aliases.csv').map((row) => {
    const neighborhoods = splitList(row.neighborhoods).map((address) => {
      const neighborhood = koreanEntries.find((entry) => hasAddress(entry, address.split(' ')));
      if (!neighborhood?.center || !neighborhood.polygons?.length) {
        throw new Error(`alias "${row.koreanName}" names unknown neighbourhood "${address}"`);
      }
      return { center: neighborhood.center, district: neighborhood.parent };
    });

    return {
      koreanName: row.koreanName,
      englishName: row.englishName,
      alternateNames: splitList(row.alternateNames),
      parent: neighborhoods[0]?.district,
      center: computeMedianPoint(neighborhoods.map(({ center }) => center)),
      ...aliasDefaults,
    };
  });
}

/** Reports whether `names` lists every ancestor of `entry`, largest first, and then `entry`. */
function hasAddress(entry: Entry | undefined, names: string[]): boolean {
  const name = names.at(-1);
  if (!entry || !name) {
    return !entry && !name;
  }

  const hasName = entry.koreanName === name || entry.alternateNames.includes(name);
  return hasName && hasAddress(entry.parent, names.slice(0, -1));
}
