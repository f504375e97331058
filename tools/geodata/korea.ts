// Builds the entries of Korea's administrative areas.
import { romanize } from 'koroman';

import { type Boundary, loadBoundaries } from './boundaries';
import type { Entry, Point } from './entry';
import { computeMedianPoint, findInteriorPoint } from './geometry';
import { readTable, splitList } from './tables';

type ProvinceRow = Record<
  'code' | 'koreanName' | 'englishName' | 'zoom' | 'alternateNames',
  string
>;
type Names = Pick<Entry, 'koreanName' | 'englishName' | 'alternateNames'>;

const timeZone = 'Asia/Seoul';
const provinceProminence = 85;
const cityDefaults = { zoom: 11, prominence: 70, timeZone };
const districtDefaults = { zoom: 13, prominence: 65, timeZone };
const neighborhoodDefaults = { zoom: 14, prominence: 50, timeZone };

/** Returns every province, city, county, district and legal neighbourhood. */
export function buildKoreanEntries(): Entry[] {
  const entriesByCode = new Map<string, Entry>();
  addProvinces(entriesByCode);
  for (const boundary of loadBoundaries('district')) {
    addDistrict(entriesByCode, boundary);
  }
  for (const boundary of loadBoundaries('neighborhood')) {
    addNeighborhood(entriesByCode, boundary);
  }

  // A neighbourhood without geometry gets the centre of its district.
  for (const [code, entry] of entriesByCode) {
    entry.center ??= computeUrbanCenter(entriesByCode, code.slice(0, 5));
  }
  return [...entriesByCode.values()];
}

function addProvinces(entriesByCode: Map<string, Entry>): void {
  for (const row of readTable<ProvinceRow>('provinces.csv')) {
    entriesByCode.set(row.code, {
      koreanName: row.koreanName,
      englishName: row.englishName,
      alternateNames: splitList(row.alternateNames),
      zoom: Number(row.zoom),
      prominence: provinceProminence,
    });
  }
}

function addDistrict(entriesByCode: Map<string, Entry>, boundary: Boundary): void {
  let parent = getEntry(entriesByCode, boundary.code.slice(0, 2));
  // Sejong has no districts, and the source repeats the province in their position.
  if (boundary.koreanName === parent.koreanName) {
    return;
  }

  // A city with districts appears only in their names: "수원시 장안구", "Jangan-gu, Suwon-si".
  const [koreanName = '', koreanCityName] = boundary.koreanName.split(' ').reverse();
  const [englishName, englishCityName] = boundary.englishName?.split(', ') ?? [];
  if (koreanCityName) {
    const cityCode = boundary.code.slice(0, 4);
    if (!entriesByCode.has(cityCode)) {
      entriesByCode.set(cityCode, {
        ...buildNames(koreanCityName, englishCityName),
        ...cityDefaults,
        parent,
      });
    }
    parent = getEntry(entriesByCode, cityCode);
  }

  entriesByCode.set(boundary.code.slice(0, 5), {
    ...buildNames(koreanName, englishName),
    ...(koreanName.endsWith('구') ? districtDefaults : cityDefaults),
    parent,
  });
}

function addNeighborhood(entriesByCode: Map<string, Entry>, boundary: Boundary): void {
  const { code, koreanName, englishName, polygons } = boundary;
  const isInSejong = code.startsWith('36');

  entriesByCode.set(code, {
    ...buildNames(koreanName, englishName),
    ...neighborhoodDefaults,
    parent: getEntry(entriesByCode, code.slice(0, isInSejong ? 2 : 5)),
    center: findInteriorPoint(polygons),
    polygons,
  });
}

function getEntry(entriesByCode: Map<string, Entry>, code: string): Entry {
  const entry = entriesByCode.get(code);
  if (!entry) {
    throw new Error(`no administrative area has code ${code}`);
  }
  return entry;
}

/** Adds the short forms that people type: 성수동2가 is also 성수동 and 성수. */
function buildNames(koreanName: string, sourceEnglishName?: string | null): Names {
  const englishName =
    sourceEnglishName ??
    romanize(koreanName, { casingOption: 'capitalize-word' }).replace(/dong$/, '-dong');

  const koreanBase = koreanName.replace(/\d가$/, '');
  const englishBase = englishName.replace(/ \d-ga$/, '');
  const koreanStem = koreanBase.replace(/[시군구읍면동]$/, '');
  const englishStem = englishBase.replace(/-(si|gun|gu|eup|myeon|dong)$/, '');

  // A stem of one syllable, such as 중 of 중구, is not a name.
  const stems = koreanStem.length > 1 ? [koreanStem, englishStem] : [];
  return { koreanName, englishName, alternateNames: [koreanBase, englishBase, ...stems] };
}

/** Neighbourhoods are smallest downtown, so their median is nearer to it than a centroid is. */
function computeUrbanCenter(entriesByCode: Map<string, Entry>, codePrefix: string): Point {
  const centers: Point[] = [];
  for (const [code, { center, polygons }] of entriesByCode) {
    if (code.startsWith(codePrefix) && polygons && center) {
      centers.push(center);
    }
  }
  return computeMedianPoint(centers);
}
