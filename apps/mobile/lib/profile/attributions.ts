import APACHE_LICENSE from '@/assets/licenses/apache-2.0.json';
import LIBRARY_LICENSES from '@/assets/licenses/libraries.json';
import OPEN_FONT_LICENSE from '@/assets/licenses/ofl-1.1.json';
import UNICODE_LICENSE from '@/assets/licenses/unicode-3.0.json';

interface Attribution {
  name: string;
  credit: string;
  url: string;
}

/** A bundled work, whose licence requires the copyright notice and the full text in each copy. */
export interface LicenseNotice {
  name: string;
  licenseName: string;
  paragraphs: string[];
}

export const MAP_ATTRIBUTIONS: Attribution[] = [
  {
    name: 'OpenStreetMap',
    credit: 'Map data © OpenStreetMap contributors. Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Valhalla',
    credit: 'Road routes and distances. MIT License.',
    url: 'https://github.com/valhalla/valhalla',
  },
  {
    name: 'Photon',
    credit: 'Place search, by komoot. Apache License 2.0.',
    url: 'https://github.com/komoot/photon',
  },
];

export const BUNDLED_FONTS: LicenseNotice[] = [
  {
    name: 'Press Start 2P',
    licenseName: 'SIL Open Font License 1.1',
    paragraphs: [
      'Copyright 2012 The Press Start 2P Project Authors (cody@zone38.net), with Reserved Font Name "Press Start 2P".',
      ...OPEN_FONT_LICENSE,
    ],
  },
  {
    name: 'Plus Jakarta Sans',
    licenseName: 'SIL Open Font License 1.1',
    paragraphs: [
      'Copyright 2020 The Plus Jakarta Sans Project Authors (https://github.com/tokotype/PlusJakartaSans)',
      ...OPEN_FONT_LICENSE,
    ],
  },
  {
    name: 'Material Design Icons',
    licenseName: 'Apache License 2.0',
    paragraphs: [
      'By Pictogrammers (https://pictogrammers.com). PitSplit includes only the icons that it shows.',
      ...APACHE_LICENSE,
    ],
  },
];

export const BUNDLED_LIBRARIES: LicenseNotice[] = [
  // Generated from the modules of both bundles by `npm run licenses`.
  ...LIBRARY_LICENSES,
  { name: 'Unicode CLDR', licenseName: 'Unicode License v3', paragraphs: UNICODE_LICENSE },
];
