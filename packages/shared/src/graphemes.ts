// Hermes has no `Intl.Segmenter`. This follows the pattern of Unicode Standard Annex 29, in the
// property escapes that Hermes has. graphemes.test.ts compares the two.

const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
/** A virama joins the next consonant in Indic scripts. */
const CONJUNCT = String.raw`[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\u200d?\p{L}`;
const JOINED_EMOJI = String.raw`\u200d\p{Extended_Pictographic}`;
/** Accents and vowel signs, skin tones, joiners, flag tags, Thai and Lao AM, and Hangul jamo. */
const EXTENSION = String.raw`[\p{M}\p{Emoji_Modifier}\p{Join_Control}\u{e0020}-\u{e007f}\u0e33\u0eb3\u1160-\u11ff]`;

const GRAPHEME = new RegExp(`(?:${FLAG}|[^])(?:${CONJUNCT}|${JOINED_EMOJI}|${EXTENSION})*`, 'gu');

/** The characters that a user sees in `text`. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}
