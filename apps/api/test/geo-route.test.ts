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
  valhalla.setResponse(200, { trip: { summary: { length }, legs: [{ shape }] } });
}

describe('GET /geo/route', () => {
  it('returns the distance and the polyline', async () => {
    setRoute(13.266);
    const client = await createClient();
    expect((await client.get(ROUTE_URL)).body).toEqual({ distanceKm: 13.266, polyline: SHAPE });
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
