import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createGeoClient } from './support/geo-client';
import { startStubUpstream } from './support/geo-upstream';
import { expectRefusal } from './support/users';

const ROUTE_URL = '/geo/route?from=47.14,9.52&to=47.1,9.61';
const REVERSE_ROUTE_URL = '/geo/route?from=47.1,9.61&to=47.14,9.52';
const SHAPE = polyline.encode(
  [
    [47.14, 9.52],
    [47.1, 9.61],
  ],
  6,
);

const valhalla = await startStubUpstream();
const createClient = () => createGeoClient({ VALHALLA_URL: valhalla.url });

function setRoute(length: number, shape = SHAPE) {
  valhalla.setResponse(200, { trip: { legs: [{ summary: { length }, shape }] } });
}

describe('GET /geo/route', () => {
  it('returns the distance and the polyline', async () => {
    setRoute(13.266);
    const client = await createClient();
    expect((await client.get(ROUTE_URL)).body).toEqual({
      distanceKm: 13.266,
      legDistancesKm: [13.266],
      polyline: SHAPE,
    });
  });

  it('sends search_cutoff with both locations', async () => {
    setRoute(13.266);
    const client = await createClient();
    await client.get(ROUTE_URL);
    expect(valhalla.getRequests()[0]?.body).toEqual({
      locations: [
        { lat: 47.14, lon: 9.52, search_cutoff: 2000 },
        { lat: 47.1, lon: 9.61, search_cutoff: 2000 },
      ],
      costing: 'auto',
      units: 'kilometers',
      directions_type: 'none',
    });
  });

  it('simplifies the polyline', async () => {
    setRoute(
      111,
      polyline.encode(
        Array.from({ length: 1000 }, (_, index) => [47 + index / 1000, 9]),
        6,
      ),
    );
    const client = await createClient();
    const response = await client.get(ROUTE_URL);
    expect(polyline.decode(response.body.polyline, 6)).toEqual([
      [47, 9],
      [47.999, 9],
    ]);
  });

  it.each([154, 170, 171, 442])('answers 422 for error_code %i', async (errorCode) => {
    valhalla.setResponse(400, { error_code: errorCode });
    const client = await createClient();
    const response = await client.get(ROUTE_URL);
    expectRefusal(response, 422, 'no_route');
  });

  it('answers 502 for another error_code', async () => {
    valhalla.setResponse(400, { error_code: 125 });
    const client = await createClient();
    expect((await client.get(ROUTE_URL)).status).toBe(502);
  });

  it('logs an unexpected error_code', async () => {
    valhalla.setResponse(400, { error_code: 125 });
    const client = await createClient();
    await client.get(ROUTE_URL);
    expect(client.getLog()).toContain('error_code 125');
  });

  it('answers 502 for a success without a trip', async () => {
    valhalla.setResponse(200, {});
    const client = await createClient();
    expect((await client.get(ROUTE_URL)).body.code).toBe('geo_upstream_error');
  });
});

describe('GET /geo/route with via', () => {
  const POINTS: [number, number][] = [
    [47.14, 9.52],
    [47.17, 9.51],
    [47.1, 9.61],
  ];
  const VIA_URL = `${ROUTE_URL}&via=47.17,9.51`;

  function setLegs(...lengths: number[]) {
    const legs = lengths.map((length, index) => ({
      summary: { length },
      shape: polyline.encode(POINTS.slice(index, index + 2), 6),
    }));
    valhalla.setResponse(200, { trip: { legs } });
  }

  it('returns the legs, their sum and their joined shapes', async () => {
    setLegs(3.1, 16.2);
    const client = await createClient();
    expect((await client.get(VIA_URL)).body).toEqual({
      distanceKm: 19.3,
      legDistancesKm: [3.1, 16.2],
      polyline: polyline.encode(POINTS, 6),
    });
  });

  it('sends the points in order', async () => {
    setLegs(1, 2, 3);
    const client = await createClient();
    await client.get(`${ROUTE_URL}&via=47.3,9.5&via=47.2,9.5`);
    const { locations } = valhalla.getRequests()[0].body;
    expect(locations.map(({ lat }) => lat)).toEqual([47.14, 47.3, 47.2, 47.1]);
  });

  it('does not answer from the cached route without the stop', async () => {
    setRoute(13.266);
    const client = await createClient();
    await client.get(ROUTE_URL);
    setLegs(3.1, 16.2);
    expect((await client.get(VIA_URL)).body.distanceKm).toBe(19.3);
  });

  it.each([
    ['nine stops', '&via=47.17,9.51'.repeat(9)],
    ['a malformed stop', '&via=47.17'],
  ])('answers 400 for %s', async (_description, parameters) => {
    const client = await createClient();
    expectRefusal(await client.get(ROUTE_URL + parameters), 400, 'validation_failed');
  });

  it('answers 502 when a leg is missing', async () => {
    setLegs(3.1);
    const client = await createClient();
    expectRefusal(await client.get(VIA_URL), 502, 'geo_upstream_error');
  });
});

describe('the route cache', () => {
  it('serves a repeated request', async () => {
    setRoute(13.266);
    const client = await createClient();
    await client.get(ROUTE_URL);
    expect((await client.get(ROUTE_URL)).body.distanceKm).toBe(13.266);
    expect(valhalla.getRequests()).toHaveLength(1);
  });

  it('keeps the two directions apart', async () => {
    setRoute(13.266);
    const client = await createClient();
    await client.get(ROUTE_URL);
    setRoute(12.724);
    expect((await client.get(REVERSE_ROUTE_URL)).body.distanceKm).toBe(12.724);
  });

  it('does not store a failure', async () => {
    valhalla.setResponse(503, 'Starting');
    const client = await createClient();
    await client.get(ROUTE_URL);
    setRoute(13.266);
    expect((await client.get(ROUTE_URL)).status).toBe(200);
  });
});
