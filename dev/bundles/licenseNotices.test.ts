import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { collectLicenseNotices } from './licenseNotices';

let rootDirectory;
beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'pitsplit-licenses-'));
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

/** Writes a package and returns the source map path of its module. */
function installPackage(name, { parent = '', files = { LICENSE: 'Terms' }, license = 'MIT' } = {}) {
  const directory = `${parent}/node_modules/${name}`;
  mkdirSync(rootDirectory + directory, { recursive: true });
  const contents = { ...files, 'package.json': JSON.stringify({ name, license }) };
  for (const [fileName, content] of Object.entries(contents)) {
    writeFileSync(path.join(rootDirectory, directory, fileName), content);
  }
  return `${directory}/lib/index.js`;
}

const collectNotices = (...sources) => collectLicenseNotices(sources, rootDirectory);

test('lists only the packages that have a bundled module', () => {
  installPackage('build-tool');
  const notices = collectNotices(
    installPackage('zod'),
    installPackage('@scope/ui'),
    '/apps/mobile/index.ts',
  );
  expect(notices.map(({ name }) => name)).toEqual(['@scope/ui', 'zod']);
});

test('removes the hard line breaks of a paragraph', () => {
  const files = { 'license.md': 'Copyright A\r\n\r\nFirst line\r\nsecond line\r\n' };
  const [notice] = collectNotices(installPackage('a', { files }));
  expect(notice.paragraphs).toEqual(['Copyright A', 'First line second line']);
});

test('includes every licence and notice file of a package', () => {
  const files = { NOTICE: 'Notice', LICENSE: 'Terms', LICENSE_FONT: 'Font terms' };
  const [notice] = collectNotices(installPackage('a', { files }));
  expect(notice.paragraphs).toEqual(['Terms', 'Font terms', 'Notice']);
});

test('keeps the copyright of each installed version', () => {
  const notices = collectNotices(
    installPackage('a', { files: { LICENSE: 'Copyright New\n\nTerms' } }),
    installPackage('a', {
      parent: '/node_modules/b',
      files: { LICENSE: 'Copyright Old\n\nTerms' },
    }),
  );
  expect(notices).toMatchObject([{ paragraphs: ['Copyright New', 'Terms', 'Copyright Old'] }]);
});

test('uses the recorded copyright of a package without a licence file', () => {
  const [notice] = collectNotices(installPackage('qrcode-generator', { files: {} }));
  expect(notice.paragraphs).toContain('Copyright (c) 2009 Kazuhiko Arase');
});

test('throws for an unknown package without a licence file', () => {
  const source = installPackage('a', { files: {} });
  expect(() => collectNotices(source)).toThrow('a (MIT) has no licence file');
});

test('throws for a package without a licence name', () => {
  const source = installPackage('a', { license: null });
  expect(() => collectNotices(source)).toThrow('a has no "license"');
});
