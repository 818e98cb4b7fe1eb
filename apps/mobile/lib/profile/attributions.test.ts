import { readFileSync } from 'node:fs';
import { BUNDLED_FONTS } from './attributions';

const normalizeLayout = (text) =>
  text
    .replace(/-{10,}/g, '')
    .replace(/\s+/g, ' ')
    .trim();

describe.each([
  ['Press Start 2P', 'press-start-2p'],
  ['Plus Jakarta Sans', 'plus-jakarta-sans'],
])('%s', (name, packageName) => {
  const font = BUNDLED_FONTS.find((item) => item.name === name);
  const licensePath = require.resolve(`@expo-google-fonts/${packageName}/LICENSE_FONT`);
  const packageLicense = readFileSync(licensePath, 'utf8');

  it('has the copyright notice of its package', () => {
    expect(font.paragraphs[0]).toBe(packageLicense.split(/\r?\n/)[0]);
  });

  it('has the whole licence text of its package', () => {
    const licenseText = packageLicense.slice(packageLicense.indexOf('SIL OPEN FONT LICENSE'));

    expect(font.paragraphs.slice(1).join(' ')).toBe(normalizeLayout(licenseText));
  });
});
