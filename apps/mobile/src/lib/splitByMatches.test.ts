import { splitByMatches } from './splitByMatches';

it.each([
  ['고양이키링 입고', '키링', ['키링']],
  ['포켓몬 카드 입고', '포켓몬카드'.normalize('NFD'), ['포켓몬 카드']],
  ['🦊 Keychain', 'ＫＥＹchain', ['Keychain']],
  ['a fox, a bear, a fox', 'bear fox', ['fox', 'bear', 'fox']],
  ['50% off', '.*', []],
])('marks "%s" for "%s"', (text, term, expected) => {
  const matches = splitByMatches(text, term).filter((segment) => segment.isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expected);
});
