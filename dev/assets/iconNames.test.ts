import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import glyphMap from '@/assets/icons.json';
import { MOBILE_DIRECTORY } from '../stack/paths';
import { ICON_NAMES } from './iconNames';

function readSources(directoryName) {
  const directory = path.join(MOBILE_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

test('the generated glyph map holds exactly ICON_NAMES', () => {
  expect(Object.keys(glyphMap)).toEqual(ICON_NAMES);
});

test('the app uses every name in ICON_NAMES', () => {
  const source = ['components', 'lib'].flatMap(readSources).join('\n');
  const unusedNames = ICON_NAMES.filter((name) => !new RegExp(`['"]${name}['"]`).test(source));
  expect(unusedNames).toEqual([]);
});
