import { clampBounds, formatDistance, getDistanceMeters, getGeohashCover } from './geo';

it('measures the haversine distance', () => {
  const meters = getDistanceMeters({ lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 });

  expect(Math.round(meters / 1000)).toBe(325);
});

it.each([
  [999, '999 m'],
  [1000, '1.0 km'],
  [12_360, '12.4 km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it('covers both cells of a viewport on a geohash boundary', () => {
  expect(getGeohashCover({ west: 126.9135, south: 37.55, east: 126.9146, north: 37.551 })).toEqual([
    'wydjx',
    'wydm8',
  ]);
});

it('covers a province at precision 4', () => {
  expect(getGeohashCover({ west: 126.5, south: 37.2, east: 127.5, north: 37.9 })).toContain('wydm');
});

it('omits the cover of the whole country', () => {
  expect(getGeohashCover({ west: 125, south: 33, east: 130, north: 39 })).toBeUndefined();
});

it('cuts a viewport off at the antimeridian', () => {
  expect(clampBounds({ west: 120, south: 0, east: -170, north: 50 }).east).toBe(180);
});
