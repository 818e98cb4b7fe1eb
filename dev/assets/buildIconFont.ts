import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import { ASSET_DIRECTORY } from '../stack/paths';
import { ICON_NAMES } from './iconNames';

const FONT_PATH = require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf');
const STYLE_SHEET_PATH = require.resolve('@mdi/font/css/materialdesignicons.css');

function findCodePoint(styleSheet: string, iconName: string): number {
  const pattern = new RegExp(`\\.mdi-${iconName}::before \\{\\s*content: "\\\\(\\w+)"`);
  const hexDigits = pattern.exec(styleSheet)?.[1];
  if (!hexDigits) throw new Error(`${STYLE_SHEET_PATH} has no icon named "${iconName}"`);
  return parseInt(hexDigits, 16);
}

/** Writes a font that holds only `ICON_NAMES`, and the map from each name to its code point. */
async function buildIconFont(): Promise<void> {
  const styleSheet = readFileSync(STYLE_SHEET_PATH, 'utf8');
  const glyphMap = Object.fromEntries(
    ICON_NAMES.map((iconName) => [iconName, findCodePoint(styleSheet, iconName)]),
  );
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  const font = await subsetFont(readFileSync(FONT_PATH), characters, { targetFormat: 'sfnt' });

  writeFileSync(path.join(ASSET_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(path.join(ASSET_DIRECTORY, 'icons.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void buildIconFont();
