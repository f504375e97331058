import { countGraphemes } from 'unicode-segmenter/grapheme';

const bidiControlPattern = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const invisiblePattern = /[\s\p{Cc}\p{Cf}\uFE00-\uFE0F\u115F\u1160\u3164\uFFA0\u2800]/gu;

/** Returns `text` as the server stores it: trimmed, in NFC, with LF line breaks and no bidirectional controls. */
export function normalizeText(text: string): string {
  return text.replace(bidiControlPattern, '').replace(/\r\n?/g, '\n').trim().normalize('NFC');
}

/** Counts grapheme clusters as the server's length limits do. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** The form in which texts are compared: without case, width, Unicode form or spacing. */
export function buildSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(invisiblePattern, '');
}

export function isBlank(text: string): boolean {
  return text.replace(invisiblePattern, '') === '';
}

export function isValidText(text: string, maxLength: number): boolean {
  return !isBlank(text) && countCharacters(text) <= maxLength;
}
