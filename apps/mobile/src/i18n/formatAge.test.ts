import { formatAge } from './formatAge';

const currentTime = Date.parse('2026-07-20T12:00:00Z');

it.each([
  ['2026-07-20T12:05:00Z', 'now'],
  ['2026-07-20T11:59:30Z', 'now'],
  ['2026-07-20T11:48:00Z', '12m'],
  ['2026-07-20T10:30:00Z', '1h'],
  ['2026-07-17T10:00:00Z', '3d'],
  ['2026-05-01T00:00:00Z', '2mo'],
  ['2024-01-01T00:00:00Z', '2y'],
])('formats %s as %s', (time, expected) => {
  expect(formatAge(Date.parse(time), currentTime)).toBe(expected);
});
