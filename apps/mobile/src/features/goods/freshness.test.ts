import { getFreshness } from './freshness';

const currentTime = Date.parse('2026-07-20T12:00:00Z');

it.each([
  ['in_stock', '2026-07-20T10:00:00Z', 'today'],
  ['in_stock', '2026-07-06T13:00:00Z', 'recent'],
  ['in_stock', '2026-07-06T12:00:00Z', 'outdated'],
  ['sold_out', '2026-07-20T10:00:00Z', 'soldOut'],
  ['sold_out', '2026-07-06T12:00:00Z', 'outdated'],
])('classifies %s at %s as %s', (availability, time, expected) => {
  expect(getFreshness({ availability, reportedAt: Date.parse(time) }, currentTime)).toBe(expected);
});
