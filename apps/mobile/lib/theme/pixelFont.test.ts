import { readFileSync } from 'node:fs';
import { selectDisplayFont } from './pixelFont';
import { fonts } from './tokens';

const FONT_PACKAGE_JSON = require.resolve('@expo-google-fonts/press-start-2p/package.json');
const FONT_PATH = FONT_PACKAGE_JSON.replace('package.json', `400Regular/${fonts.pixel}.ttf`);

/** The code point ranges of a TrueType font whose first `cmap` subtable has format 4. */
function readCodePointRanges(font) {
  const cmapOffset = font.readUInt32BE(font.indexOf('cmap') + 8);
  const tableOffset = cmapOffset + font.readUInt32BE(cmapOffset + 8);
  const segmentCount = font.readUInt16BE(tableOffset + 6) / 2;
  return Array.from({ length: segmentCount }, (_, index) => ({
    first: font.readUInt16BE(tableOffset + 16 + 2 * (segmentCount + index)),
    last: font.readUInt16BE(tableOffset + 14 + 2 * index),
  }));
}

test('every letter that selects the pixel font has a glyph in the font file', () => {
  const ranges = readCodePointRanges(readFileSync(FONT_PATH));
  const lettersWithoutGlyph = Array.from({ length: 0x3000 }, (_, codePoint) => codePoint)
    .filter(
      (codePoint) => !ranges.some(({ first, last }) => first <= codePoint && codePoint <= last),
    )
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => /\p{L}/u.test(character));

  expect(
    lettersWithoutGlyph.filter(
      (letter) => selectDisplayFont(letter, true).fontFamily === fonts.pixel,
    ),
  ).toEqual([]);
});
