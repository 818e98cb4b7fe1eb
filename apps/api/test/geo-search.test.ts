import { describe, expect, it } from 'vitest';
import { createGeoClient } from './support/geo-client';
import { startStubUpstream } from './support/geo-upstream';
import { expectRefusal } from './support/users';

const photon = await startStubUpstream();
const createClient = () => createGeoClient({ PHOTON_URL: photon.url });

function setFeatures(...addresses: object[]) {
  const geometry = { coordinates: [9.52, 47.14] };
  photon.setResponse(200, { features: addresses.map((properties) => ({ geometry, properties })) });
}

describe('GET /geo/search', () => {
  it('returns labels and reads coordinates as [lon, lat]', async () => {
    setFeatures({ name: 'Vaduz', country: 'Liechtenstein' });
    const client = await createClient();
    const response = await client.get('/geo/search?q=vaduz');
    expect(response.body).toEqual([{ label: 'Vaduz, Liechtenstein', lat: 47.14, lng: 9.52 }]);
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

  it('sends the query as text and the bias as lat and lon', async () => {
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

  it('forwards Accept-Language but not the bearer token', async () => {
    setFeatures();
    const client = await createClient();
    await client.get('/geo/search?q=vaduz', { 'accept-language': 'de-LI,de;q=0.9' });
    const headers = photon.getRequests()[0]?.headers;
    expect(headers).toHaveProperty('accept-language', 'de-LI,de;q=0.9');
    expect(headers).not.toHaveProperty('authorization');
  });

  it('keeps the path prefix of PHOTON_URL', async () => {
    setFeatures();
    const client = await createGeoClient({ PHOTON_URL: `${photon.url}/photon/` });
    await client.get('/geo/search?q=vaduz');
    expect(photon.getRequests()[0]?.url).toBe('/photon/api?q=vaduz&limit=8');
  });

  it.each([
    ['status 400', 400, { features: [] }],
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
