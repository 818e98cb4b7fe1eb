import { acceptValue, rejectInput, type ParseResult } from './parseResult';

/** Inclusive code point ranges that no stored text may contain. */
const FORBIDDEN_RANGES = [
  [0x0000, 0x001f], // C0 controls
  [0x007f, 0x009f], // DEL and C1 controls
  [0x2028, 0x202e], // Line separators and bidirectional overrides
  [0x2066, 0x2069], // Bidirectional isolates
  [0xd800, 0xdfff], // Lone surrogates
] as const;

const INVISIBLE_TEXT =
  /^(?:\s|\u034f|\u200d|[\ufe00-\ufe0f]|[\u00ad\u115f\u1160\u200b\u200c\u200e\u200f\u2060\u2800\u3164\uffa0])*$/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasForbiddenCharacter(text: string): boolean {
  return Array.from(text).some((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return FORBIDDEN_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last);
  });
}

/** Reads text that may be empty: trimmed, and otherwise kept as typed. */
export function parseOptionalText(text: string, maxLength: number): ParseResult<string> {
  const trimmed = text.trim();
  const length = countCodePoints(trimmed);
  if (length > maxLength) {
    return rejectInput(`Use at most ${maxLength} characters. This has ${length}.`);
  }
  if (hasForbiddenCharacter(trimmed)) {
    return rejectInput('Remove the line breaks, tabs or hidden control characters.');
  }
  return acceptValue(trimmed);
}

/** Reads a display name, a vehicle nickname or a route name. */
export function parseName(text: string, maxLength: number): ParseResult<string> {
  if (INVISIBLE_TEXT.test(text)) return rejectInput('Enter a name.');
  return parseOptionalText(text, maxLength);
}

/** Lower-case letters that NFKD does not decompose, and the apostrophes of phone keyboards. */
const SEARCH_REPLACEMENTS: Partial<Record<string, string>> = {
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
};

/** Folds case, accents and apostrophes, so that a search matches the same text in every locale. */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return Array.from(foldedText, (character) => SEARCH_REPLACEMENTS[character] ?? character).join(
    '',
  );
}

/** The distinct words of a search, normalised. A text matches when it contains every one. */
export function splitSearchWords(query: string): string[] {
  const words = normalizeSearchText(query).split(/[\s,]+/);
  return [...new Set(words)].filter((word) => word !== '');
}

/** Ignores case but not accents, which distinguish names such as Hà and Hạ. */
export function isSameName(name: string, otherName: string): boolean {
  return name.normalize('NFC').toLowerCase() === otherName.normalize('NFC').toLowerCase();
}
