import { countCharacters, isBlank } from './text';

it.each([
  ['an emoji sequence', '\u{1F469}\u200D\u{1F4BB}', 1],
  ['decomposed Hangul', '키링'.normalize('NFD'), 2],
  ['text with outer whitespace', ' ab\n', 2],
  ['a Windows line break', 'a\r\nb', 3],
  ['text pasted with bidirectional controls', '\u202Aab\u202C', 2],
])('counts %s', (_name, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it('treats invisible characters as blank', () => {
  expect(isBlank(' \u200B\u3164')).toBe(true);
});
