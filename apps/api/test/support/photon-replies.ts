// The fields and their order are those of GeoJsonFormatter.java in komoot/photon 1.3.0, which omits
// a field that has no value. The values are examples.

export function buildFeature(properties: object, coordinates = [9.52, 47.14]) {
  return {
    type: 'Feature',
    properties: {
      osm_type: 'N',
      osm_id: 1,
      osm_key: 'place',
      osm_value: 'town',
      type: 'city',
      ...properties,
    },
    geometry: { type: 'Point', coordinates },
  };
}

export function buildFeatureCollection(features: object[]) {
  return { type: 'FeatureCollection', features };
}

/** A building with every field that Photon writes. */
export const FULL_FEATURE = buildFeature(
  {
    osm_type: 'W',
    osm_id: 38862723,
    osm_key: 'leisure',
    osm_value: 'stadium',
    type: 'house',
    housenumber: '3',
    name: 'Olympiastadion',
    street: 'Olympischer Platz',
    locality: 'Olympiapark',
    district: 'Westend',
    city: 'Berlin',
    county: 'Charlottenburg-Wilmersdorf',
    state: 'Berlin',
    country: 'Deutschland',
    postcode: '14053',
    countrycode: 'DE',
    extra: { wheelchair: 'yes' },
    extent: [13.23727, 52.5157151, 13.241757, 52.5135972],
  },
  [13.2395147, 52.5146795],
);
