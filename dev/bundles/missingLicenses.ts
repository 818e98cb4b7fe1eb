const EXPO_COPYRIGHT = 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)';
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** The copyright lines of MIT packages that are published without a licence file. */
const COPYRIGHTS_BY_PACKAGE: Record<string, string[]> = {
  '@expo/ui': [EXPO_COPYRIGHT],
  '@react-native/assets-registry': [META_COPYRIGHT],
  '@react-native/js-polyfills': [META_COPYRIGHT],
  '@react-native/normalize-colors': [META_COPYRIGHT],
  '@react-native/virtualized-lists': [META_COPYRIGHT],
  // It contains a copy of React Navigation.
  'expo-router': [EXPO_COPYRIGHT, 'Copyright (c) 2017 React Navigation Contributors'],
  'metro-runtime': [META_COPYRIGHT],
  'qrcode-generator': ['Copyright (c) 2009 Kazuhiko Arase'],
  'standard-navigation': ['Copyright (c) Satyajit Sahoo'],
};

const MIT_TERMS = `Permission is hereby granted, free of charge, to any person obtaining a copy of this
software and associated documentation files (the "Software"), to deal in the Software without
restriction, including without limitation the rights to use, copy, modify, merge, publish,
distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the
Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or
substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT
NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND
NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM,
DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT
OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;

/** The SPDX identifiers of packages whose package.json has no `license`. */
export const LICENSE_NAMES_BY_PACKAGE: Record<string, string> = {
  '@mapbox/polyline': 'BSD-3-Clause',
};

export function composeMitLicense(packageName: string, licenseName: string): string {
  const copyrights = COPYRIGHTS_BY_PACKAGE[packageName];
  if (!copyrights || licenseName !== 'MIT') {
    throw new Error(
      `${packageName} (${licenseName}) has no licence file. Add its notice to missingLicenses.ts.`,
    );
  }
  return ['MIT License', ...copyrights, MIT_TERMS].join('\n\n');
}
