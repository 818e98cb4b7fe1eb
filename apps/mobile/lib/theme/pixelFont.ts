import { MAX_FONT_SCALE } from './tokens';

// Every glyph of Press Start 2P is 1 em wide. Other characters use a system font, whose widest
// glyphs (emoji) are about 1.4 em.
const PIXEL_GLYPH_PATTERN = /[\u0020-\u017f\u0384-\u03ce\u0400-\u045f\u2013-\u2026€₴₽←-↓▲▶▼◀★]/;
const SUPPLEMENTARY_OR_SYMBOL_PATTERN = /[\u2600-\u27bf\u{10000}-\u{10ffff}]/u;
const EMOJI_WIDTH_EM = 1.4;
const FALLBACK_WIDTH_EM = 1.05;

export const PIXEL_LINE_HEIGHT_RATIO = 1.4;

/** Replaces the minus sign and narrow spaces, which the pixel font lacks, with equivalents. */
export function normalizePixelText(text: string): string {
  return text.replace(/\u2212/g, '-').replace(/[\u2009\u202f]/g, '\u00a0');
}

function getGlyphWidthEm(character: string): number {
  if (PIXEL_GLYPH_PATTERN.test(character)) return 1;
  return SUPPLEMENTARY_OR_SYMBOL_PATTERN.test(character) ? EMOJI_WIDTH_EM : FALLBACK_WIDTH_EM;
}

/** Returns an upper bound of the width of `text` in the pixel font, in em. */
export function measurePixelTextEm(text: string): number {
  return [...text].reduce((widthEm, character) => widthEm + getGlyphWidthEm(character), 0);
}

/** Small text follows the system setting up to 200%; display sizes are already large. */
export function getMaxPixelFontScale(fontSize: number): number {
  if (fontSize <= 12) return MAX_FONT_SCALE;
  return fontSize <= 20 ? 1.5 : 1.2;
}
