import { describe, expect, it } from 'vitest';
import { createGeoClient } from './support/geo-client';
import { startStubUpstream } from './support/geo-upstream';
import { buildFeature, buildFeatureCollection, FULL_FEATURE } from './support/photon-replies';
import { expectRefusal } from './support/users';

const photon = await startStubUpstream();
const createClient = () => createGeoClient({ PHOTON_URL: photon.url });

function setFeatures(...addresses: object[]) {
  photon.setResponse(
    200,
    buildFeatureCollection(addresses.map((address) => buildFeature(address))),
  );
}

const ENGLAND = { state: 'England', country: 'United Kingdom', countrycode: 'GB' };

async function searchLabels(...addresses: object[]) {
  setFeatures(...addresses);
  const client = await createClient();
  const response = await client.get('/geo/search?q=newport');
  return response.body.map(({ label }: { label: string }) => label);
}

describe('GET /geo/search', () => {
  it('reads coordinates as [lon, lat]', async () => {
    setFeatures({ name: 'Vaduz', country: 'Liechtenstein' });
    const client = await createClient();
    const response = await client.get('/geo/search?q=vaduz');
    expect(response.body).toEqual([{ label: 'Vaduz, Liechtenstein', lat: 47.14, lng: 9.52 }]);
  });

  it('labels a feature that has every Photon field', async () => {
    photon.setResponse(200, buildFeatureCollection([FULL_FEATURE]));
    const client = await createClient();
    expect((await client.get('/geo/search?q=olympiastadion')).body).toEqual([
      {
        label: 'Olympiastadion, 3 Olympischer Platz, Berlin, Deutschland',
        lat: 52.5146795,
        lng: 13.2395147,
      },
    ]);
  });

  it('adds the county to towns of one name', async () => {
    const labels = await searchLabels(
      { name: 'Newport', county: 'Isle of Wight', ...ENGLAND, postcode: 'PO30 1JD' },
      { name: 'Newport', county: 'Telford and Wrekin', ...ENGLAND, postcode: 'TF10 7AR' },
      { name: 'Newport', county: 'Essex', ...ENGLAND, postcode: 'CB11 3PU' },
    );
    expect(labels).toEqual([
      'Newport, Isle of Wight, England, United Kingdom',
      'Newport, Telford and Wrekin, England, United Kingdom',
      'Newport, Essex, England, United Kingdom',
    ]);
  });

  it('adds the district when the county is equal', async () => {
    const street = { name: 'High Street', city: 'London', county: 'Greater London' };
    expect(
      await searchLabels({ ...street, district: 'Acton' }, { ...street, district: 'Penge' }),
    ).toEqual(['High Street, Acton, London', 'High Street, Penge, London']);
  });

  it('adds the postcode only to the labels that the county does not separate', async () => {
    const labels = await searchLabels(
      { name: 'Newport', county: 'Devon', postcode: 'EX32' },
      { name: 'Newport', county: 'Essex', postcode: 'CB11' },
      { name: 'Newport', county: 'Devon', postcode: 'EX2' },
    );
    expect(labels).toEqual(['Newport, EX32, Devon', 'Newport, Essex', 'Newport, EX2, Devon']);
  });

  it('keeps a town without a county apart from one that has a county', async () => {
    expect(await searchLabels({ name: 'Newport' }, { name: 'Newport', county: 'Essex' })).toEqual([
      'Newport',
      'Newport, Essex',
    ]);
  });

  it("merges a town's node with its boundary", async () => {
    const town = { name: 'Newport', county: 'Essex', ...ENGLAND };
    const boundary = { ...town, osm_type: 'R', osm_key: 'boundary', osm_value: 'administrative' };
    expect(await searchLabels(town, boundary)).toEqual(['Newport, England, United Kingdom']);
  });

  it('returns an empty list when nothing matches', async () => {
    setFeatures();
    const client = await createClient();
    expect((await client.get('/geo/search?q=zzz')).body).toEqual([]);
  });

  it('drops results with a repeated or empty label', async () => {
    setFeatures({ name: 'Malbun' }, {}, { name: 'Malbun' }, { name: 'Steg' });
    const client = await createClient();
    const response = await client.get('/geo/search?q=malbun');
    expect(response.body).toMatchObject([{ label: 'Malbun' }, { label: 'Steg' }]);
  });

  it('encodes the query and the bias as URL parameters', async () => {
    setFeatures();
    const client = await createClient();
    await client.get(`/geo/search?q=${encodeURIComponent('B&B #1 Zürich&limit=99')}&lat=0&lng=9.5`);
    expect(photon.getRequests()[0]?.query).toEqual({
      q: 'B&B #1 Zürich&limit=99',
      limit: '8',
      lat: '0',
      lon: '9.5',
    });
  });

  it('does not forward the bearer token', async () => {
    setFeatures();
    const client = await createClient();
    await client.get('/geo/search?q=vaduz');
    expect(photon.getRequests()[0]?.headers).not.toHaveProperty('authorization');
  });

  it('forwards Accept-Language', async () => {
    setFeatures();
    const client = await createClient();
    await client.get('/geo/search?q=vaduz', { 'accept-language': 'de-LI,de;q=0.9' });
    const headers = photon.getRequests()[0]?.headers;
    expect(headers).toHaveProperty('accept-language', 'de-LI,de;q=0.9');
  });

  it('keeps the path prefix of PHOTON_URL', async () => {
    setFeatures();
    const client = await createGeoClient({ PHOTON_URL: `${photon.url}/photon/` });
    await client.get('/geo/search?q=vaduz');
    expect(photon.getRequests()[0]?.url).toBe('/photon/api?q=vaduz&limit=8');
  });

  it.each([
    ['status 400', 400, { message: 'Unknown error.' }],
    ['status 500', 500, 'Internal error'],
    ['a body that is not JSON', 200, '<html>'],
    ['a body without features', 200, {}],
  ])('answers 502 when Photon sends %s', async (_description, status, body) => {
    photon.setResponse(status, body);
    const client = await createClient();
    const response = await client.get('/geo/search?q=vaduz');
    expectRefusal(response, 502, 'geo_upstream_error');
  });
});

describe('GET /geo/reverse', () => {
  it('labels the requested position with the nearest feature', async () => {
    setFeatures({ housenumber: '3', street: 'Städtle', city: 'Vaduz' });
    const client = await createClient();
    const response = await client.get('/geo/reverse?lat=47.1393&lng=9.5228');
    expect(photon.getRequests()[0]?.url).toBe('/reverse?lat=47.1393&lon=9.5228');
    expect(response.body).toEqual({ label: '3 Städtle, Vaduz', lat: 47.1393, lng: 9.5228 });
  });

  it('labels a position without a feature with its coordinates', async () => {
    setFeatures();
    const client = await createClient();
    const response = await client.get('/geo/reverse?lat=-25.123456&lng=131');
    expect(response.body.label).toBe('-25.1235, 131.0000');
  });
});
