/** An upper bound of the mean glyph width of a word or an amount in the bold body font. */
const GLYPH_WIDTH_EM = 0.62;

/** Estimates the width, in em, that `text` needs to wrap without breaking a word. */
export function measureLongestWordEm(text: string): number {
  const words = text.replace(/-(?=[a-z])/gi, '- ').split(/[ \n]/);
  return Math.max(...words.map((word) => word.length)) * GLYPH_WIDTH_EM;
}
