import { parseTime } from './parseTime';

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  [' 9:30', '09:30'],
  ['２１：００', '21:00'],
  ['24:00', '00:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(['', '25', '24:01', '9:60', 'noon'])('rejects "%s"', (text) => {
  expect(parseTime(text)).toBeUndefined();
});
