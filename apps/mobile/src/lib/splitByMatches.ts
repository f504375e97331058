import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { buildSearchKey, isBlank } from './text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs that do and do not match a whitespace-separated word of `term`. */
export function splitByMatches(text: string, term: string): TextSegment[] {
  const graphemes = [...splitGraphemes(text)];
  const keys = graphemes.map(buildSearchKey);
  const textKey = keys.join('');
  const graphemeIndexByOffset = keys.flatMap((key, index) => Array<number>(key.length).fill(index));

  const matchFlags = graphemes.map(() => false);
  for (const word of term.split(/\s+/).filter((part) => !isBlank(part))) {
    const wordKey = [...splitGraphemes(word)].map(buildSearchKey).join('');
    for (let offset = 0; offset < textKey.length; offset++) {
      if (textKey.startsWith(wordKey, offset)) {
        matchFlags.fill(
          true,
          graphemeIndexByOffset[offset],
          (graphemeIndexByOffset[offset + wordKey.length - 1] ?? 0) + 1,
        );
      }
    }
  }

  const segments: TextSegment[] = [];
  for (const [index, grapheme] of graphemes.entries()) {
    const isMatch = matchFlags[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += grapheme;
    } else {
      segments.push({ text: grapheme, isMatch });
    }
  }
  return segments;
}
