import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../src/limits';
import { createGeoClient } from './support/geo-client';
import { startStubUpstream } from './support/geo-upstream';
import { createUser, expectRefusal } from './support/users';

const SEARCH_URL = '/geo/search?q=Vaduz';
const GEO_URLS = [
  SEARCH_URL,
  '/geo/reverse?lat=47.1392862&lng=9.5',
  '/geo/route?from=47.1392862,9.5&to=47,9',
];

const upstream = await startStubUpstream();
const createClient = (environment = {}) =>
  createGeoClient({ PHOTON_URL: upstream.url, VALHALLA_URL: upstream.url, ...environment });

describe.each(GEO_URLS)('GET %s', (url) => {
  it('requires a token', async () => {
    const { app } = await createClient();
    expect((await app.inject(url)).statusCode).toBe(401);
  });

  it('answers 503 when the engine is not configured', async () => {
    const client = await createGeoClient({});
    const response = await client.get(url);
    expectRefusal(response, 503, 'geo_unavailable');
  });

  it('answers 503 when the engine drops the connection', async () => {
    upstream.handler.mockImplementation((request) => void request.socket.destroy());
    const client = await createClient();
    expect((await client.get(url)).status).toBe(503);
  });

  it('answers 503 when a proxy reports that the engine is down', async () => {
    upstream.setResponse(502, 'Bad Gateway');
    const client = await createClient();
    expect((await client.get(url)).status).toBe(503);
  });

  it('logs a failure without the query, the coordinates or the upstream body', async () => {
    upstream.setResponse(200, 'Vaduz 47.1392862');
    const client = await createClient();
    await client.get(url);
    expect(client.getLog()).toContain('invalid body');
    expect(client.getLog()).not.toMatch(/Vaduz|47\.1392862/);
  });
});

it('answers 503 when the response body stalls past the timeout', async () => {
  upstream.handler.mockImplementation((_request, reply) => void reply.hijack().raw.write('{'));
  const client = await createClient();
  expect((await client.get(SEARCH_URL)).body.code).toBe('geo_unavailable');
});

it.each([
  '/geo/search',
  '/geo/search?q=%20',
  `/geo/search?q=${'a'.repeat(101)}`,
  '/geo/reverse?lat=91&lng=0',
  '/geo/reverse?lat=&lng=',
  '/geo/reverse?lat=north&lng=0',
  '/geo/route?from=47,181&to=47,9',
  '/geo/route?from=47,&to=47,9',
  '/geo/route?from=47,9,1&to=47,9',
  '/geo/route?from=47,9',
])('answers 400 to %s without calling the engine', async (url) => {
  const client = await createClient();
  expect((await client.get(url)).body.code).toBe('validation_failed');
  expect(upstream.getRequests()).toEqual([]);
});

it('limits the request rate per user', async () => {
  upstream.setResponse(200, { features: [] });
  const client = await createClient({ RATE_LIMIT_MULTIPLIER: String(2 / RATE_LIMITS.geo.max) });
  const otherUser = await createUser(client.app);
  const responses = [
    await client.get(SEARCH_URL),
    await client.get(SEARCH_URL),
    await client.get(SEARCH_URL),
    await otherUser.get(SEARCH_URL),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 429, 200]);
});
