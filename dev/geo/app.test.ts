import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildGeoApp } from './app';
import { readOsmFeatures } from './osmReader';
import { loadRoutingEngine } from './routingEngine';
import { buildSearchIndex, listSampleNames } from './searchIndex';

const mapPath = path.join(__dirname, 'default-map.osm');
const index = buildSearchIndex(await readOsmFeatures(mapPath));
const engine = await loadRoutingEngine(mapPath);
const app = buildGeoApp(index, engine);

async function getFeatures(url: string, query: Record<string, string>) {
  const response = await app.inject({ url, query });
  return response.json().features;
}

async function searchNames(q: string, parameters = {}) {
  const features = await getFeatures('/api', { q, ...parameters });
  return features.map(({ properties }: { properties: { name: string } }) => properties.name);
}

async function findCoordinates(q: string) {
  const [feature] = await getFeatures('/api', { q });
  const [lon, lat] = feature.geometry.coordinates;
  return { lat, lon };
}

function requestRoute(...points: object[]) {
  const locations = points.map((point) => ({ ...point, search_cutoff: 2000 }));
  return app.inject({ method: 'POST', url: '/route', body: { locations, costing: 'auto' } });
}

describe('GET /api', () => {
  it('returns coordinates as [lon, lat]', async () => {
    const [feature] = await getFeatures('/api', { q: 'Maple Harbor' });
    expect(feature.geometry.coordinates).toEqual([-30, 45]);
  });

  it('ranks settlements above other features', async () => {
    expect(await searchNames('map', { limit: '3' })).toEqual([
      'Maple Harbor',
      'Maple Grove',
      'Maple Harbor Airport',
    ]);
  });

  it('matches word prefixes in any order, ignoring case and diacritics', async () => {
    expect(await searchNames('LUMIERE, caf')).toEqual(['Café Lumière']);
  });

  it('orders features of equal rank by distance from lat and lon', async () => {
    const [name] = await searchNames('highway', { lat: '45.15', lon: '-27.1' });
    expect(name).toBe('Sunset Highway');
  });

  it('returns an address without a name', async () => {
    const [feature] = await getFeatures('/api', { q: '12 marina' });
    expect(feature.properties).toEqual({
      housenumber: '12',
      street: 'Marina Street',
      city: 'Maple Harbor',
    });
  });

  it.each(['aple', '?!'])('returns no features for %s', async (q) => {
    expect(await searchNames(q)).toEqual([]);
  });

  it('rejects an unknown parameter', async () => {
    const response = await app.inject('/api?q=maple&lng=1');
    expect(response.statusCode).toBe(400);
  });
});

describe('GET /reverse', () => {
  it('returns the nearest feature', async () => {
    const features = await getFeatures('/reverse', { lat: '45.001', lon: '-30.001' });
    expect(features).toMatchObject([{ properties: { name: 'Maple Harbor' } }]);
  });

  it('returns no features outside the map', async () => {
    expect(await getFeatures('/reverse', { lat: '0', lon: '0' })).toEqual([]);
  });
});

describe.runIf(engine)('POST /route', () => {
  it('routes a pair more than 200 km apart', async () => {
    const response = await requestRoute(
      await findCoordinates('Maple Harbor'),
      await findCoordinates('Sunset Point'),
    );
    expect(response.json().trip.summary.length).toBeGreaterThan(200);
  });

  it('reports no path to the island', async () => {
    const response = await requestRoute(
      await findCoordinates('Maple Harbor'),
      await findCoordinates('Gull Island'),
    );
    expect(response.statusCode).toBe(400);
    expect([170, 442]).toContain(response.json().error_code);
  });

  it('reports error 171 for a point with no road within search_cutoff', async () => {
    const response = await requestRoute(await findCoordinates('Maple Harbor'), {
      lat: 44.9,
      lon: -30.1,
    });
    expect(response.json()).toMatchObject({ error_code: 171, status_code: 400 });
  });
});

it('answers /route with 503 on an unsupported platform', async () => {
  const searchOnlyApp = buildGeoApp(index, await loadRoutingEngine(mapPath, 'win32/x64'));
  const response = await searchOnlyApp.inject({ method: 'POST', url: '/route', body: {} });
  expect(response.statusCode).toBe(503);
});

it('lists the largest settlements as sample names', () => {
  expect(listSampleNames(index, 3)).toEqual(['Maple Harbor', 'Starling Heights', 'Sunset Point']);
});
