import { splitGraphemes } from './graphemes';
import { LIMITS } from './limits';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { DELETED_USER_NAME } from './server/erasure';

/** Inclusive code point ranges that no stored text may contain. */
const FORBIDDEN_RANGES = [
  [0x0000, 0x001f], // C0 controls
  [0x007f, 0x009f], // DEL and C1 controls
  [0x2028, 0x202e], // Line separators and bidirectional overrides
  [0x2066, 0x2069], // Bidirectional isolates
  [0xd800, 0xdfff], // Lone surrogates
] as const;

/** Spaces, direction marks, joiners, fillers, the blank Braille cell, and marks without a letter. */
const INVISIBLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]/gu;

/** One visible character can have any number of code points, so these bound the stored size. */
const MAX_CODE_POINTS_PER_CHARACTER = 10;
const MAX_CODE_POINTS = 500;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasForbiddenCharacter(text: string): boolean {
  return Array.from(text).some((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return FORBIDDEN_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last);
  });
}

function isVisible(character: string): boolean {
  return character.replace(INVISIBLE_CHARACTERS, '') !== '';
}

/** The characters that a user sees, from the first visible one to the last. */
function listTrimmedCharacters(text: string): string[] {
  const characters = splitGraphemes(text.trim());
  const visibility = characters.map(isVisible);
  return characters.slice(visibility.indexOf(true), visibility.lastIndexOf(true) + 1);
}

/** Reads text that may be empty. It is kept as typed, without the invisible characters around it. */
export function parseOptionalText(text: string, maxLength: number): ParseResult<string> {
  const characters = listTrimmedCharacters(text);
  if (characters.length > maxLength) {
    return rejectInput(`Use at most ${maxLength} characters. This has ${characters.length}.`);
  }
  const trimmed = characters.join('');
  const maxCodePoints = Math.min(maxLength * MAX_CODE_POINTS_PER_CHARACTER, MAX_CODE_POINTS);
  if (countCodePoints(trimmed) > maxCodePoints) {
    return rejectInput('This is too long. Use fewer accents or combined emoji.');
  }
  if (hasForbiddenCharacter(trimmed)) {
    return rejectInput('Remove the line breaks, tabs or hidden control characters.');
  }
  return acceptValue(trimmed);
}

/** Reads the name of a vehicle, a route or a group. */
export function parseName(text: string, maxLength: number): ParseResult<string> {
  const result = parseOptionalText(text, maxLength);
  return result.ok && result.value === '' ? rejectInput('Enter a name.') : result;
}

/** Reads a copy of a stored name, which may predate the rules on invisible characters. */
export function parseStoredName(text: string, maxLength: number): ParseResult<string> {
  const trimmed = text.trim();
  const isStorable =
    trimmed !== '' && countCodePoints(trimmed) <= maxLength && !hasForbiddenCharacter(trimmed);
  return isStorable ? acceptValue(trimmed) : parseName(text, maxLength);
}

function foldName(name: string): string {
  return name.normalize('NFKD').replace(INVISIBLE_CHARACTERS, '').toLowerCase();
}

/** Reads the name of a user or a guest, which must not look like that of a deleted account. */
export function parseDisplayName(text: string): ParseResult<string> {
  const result = parseName(text, LIMITS.displayNameLength);
  return result.ok && foldName(result.value) === foldName(DELETED_USER_NAME)
    ? rejectInput('That name is kept for deleted accounts. Choose another.')
    : result;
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
