import { expect, test } from 'vitest';
import { findBundleViolations, MAX_BUNDLE_BYTES } from './findBundleViolations';

const APP_SOURCES = ['/apps/mobile/index.ts', '/node_modules/expo/src/dev/index.ts'];

test('accepts a bundle of app code at the size limit', () => {
  expect(findBundleViolations(MAX_BUNDLE_BYTES, APP_SOURCES)).toEqual([]);
});

test('reports a bundle over the size limit', () => {
  expect(findBundleViolations(MAX_BUNDLE_BYTES + 1, APP_SOURCES)).toEqual([
    expect.stringContaining('more than the limit'),
  ]);
});

test.each([
  '/dev/standIns/browserAdapters.ts',
  '/apps/mobile/test/fakeAdapters.tsx',
  '/node_modules/react-native-web/dist/index.js',
])('reports a bundle that contains %s', (source) => {
  expect(findBundleViolations(1, [...APP_SOURCES, source])).toEqual([`contains ${source}`]);
});

test('reports a source map whose paths do not start at the repository root', () => {
  expect(findBundleViolations(1, ['index.ts'])).toEqual([expect.stringContaining('index.ts')]);
});
