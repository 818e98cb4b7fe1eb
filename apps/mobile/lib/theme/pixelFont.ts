import { fonts, MAX_FONT_SCALE, MIN_FONT_SIZE } from './tokens';

// Every glyph of Press Start 2P is 1 em wide. Other characters use another font, whose widest
// glyphs (emoji) are about 1.4 em.
const PIXEL_GLYPH_PATTERN =
  /[\u0020-\u007e\u00a0-\u0148\u014a-\u0161\u0164-\u017f\u0192\u021a\u021b\u02bc\u0384-\u03ce\u0400-\u045f\u0490-\u049d\u2013-\u2015‘’‚“”„•…€₮₴₸₽←-↓▲▶▼◀★]/;
const LETTER_PATTERN = /\p{L}/u;
const SUPPLEMENTARY_OR_SYMBOL_PATTERN = /[\u2600-\u27bf\u{10000}-\u{10ffff}]/u;
const NARROW_BODY_GLYPH_PATTERN = /[ a-ln-vx-z]/;
const NARROW_BODY_WIDTH_EM = 0.7;
const EMOJI_WIDTH_EM = 1.4;
const FALLBACK_WIDTH_EM = 1.05;

export const PIXEL_LINE_HEIGHT_RATIO = 1.4;

interface DisplayFont {
  fontFamily: string;
  /** The factor of the font size that gives capitals the height of the pixel font's. */
  sizeRatio: number;
  isUpperCase: boolean;
}

const SUBSTITUTE_FONT: DisplayFont = {
  fontFamily: fonts.bodyBold,
  sizeRatio: 1.2,
  isUpperCase: false,
};

/**
 * The pixel font, or the body font when the pixel font lacks a letter of `text`, so that one name
 * never mixes both. Symbols and emoji do not change the font.
 */
export function selectDisplayFont(text: string, preserveCase = false): DisplayFont {
  const hasMissingLetter = [...(preserveCase ? text : text.toUpperCase())].some(
    (character) => LETTER_PATTERN.test(character) && !PIXEL_GLYPH_PATTERN.test(character),
  );
  if (hasMissingLetter) return SUBSTITUTE_FONT;
  return { fontFamily: fonts.pixel, sizeRatio: 1, isUpperCase: !preserveCase };
}

/** Replaces the minus sign and narrow spaces, which the pixel font lacks, with equivalents. */
export function normalizePixelText(text: string): string {
  return text.replace(/\u2212/g, '-').replace(/[\u2009\u202f]/g, '\u00a0');
}

function getGlyphWidthEm(character: string, isPixelFont: boolean): number {
  if (isPixelFont && PIXEL_GLYPH_PATTERN.test(character)) return 1;
  if (NARROW_BODY_GLYPH_PATTERN.test(character)) return NARROW_BODY_WIDTH_EM;
  return SUPPLEMENTARY_OR_SYMBOL_PATTERN.test(character) ? EMOJI_WIDTH_EM : FALLBACK_WIDTH_EM;
}

/** Returns an upper bound of the width of `text` in `font`, in em. */
export function measureTextEm(text: string, font: DisplayFont): number {
  const isPixelFont = font.fontFamily === fonts.pixel;
  return [...(font.isUpperCase ? text.toUpperCase() : text)].reduce(
    (widthEm, character) => widthEm + getGlyphWidthEm(character, isPixelFont),
    0,
  );
}

/** The largest font size at which every word of `text` in `font` fits `lineWidth`. */
export function getUnbrokenFontSize(text: string, font: DisplayFont, lineWidth: number): number {
  const wordWidthsEm = text.split(/[ \n]/).map((word) => measureTextEm(word, font));
  return Math.max(MIN_FONT_SIZE, Math.floor(lineWidth / Math.max(1, ...wordWidthsEm)));
}

/** Small text follows the system setting up to 200%; display sizes are already large. */
export function getMaxPixelFontScale(fontSize: number): number {
  if (fontSize <= 12) return MAX_FONT_SCALE;
  return fontSize <= 20 ? 1.5 : 1.2;
}
