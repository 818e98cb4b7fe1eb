export const ATTRIBUTION_GROUPS = [
  {
    title: 'Roads and places',
    attributions: [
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
    ],
  },
  {
    title: 'Fonts and icons',
    attributions: [
      {
        name: 'Press Start 2P',
        credit: 'By CodeMan38. SIL Open Font License 1.1.',
        url: 'https://fonts.google.com/specimen/Press+Start+2P',
      },
      {
        name: 'Plus Jakarta Sans',
        credit: 'By Tokotype. SIL Open Font License 1.1.',
        url: 'https://fonts.google.com/specimen/Plus+Jakarta+Sans',
      },
      {
        name: 'Material Design Icons',
        credit: 'By Pictogrammers. Apache License 2.0.',
        url: 'https://pictogrammers.com/library/mdi/',
      },
    ],
  },
];
