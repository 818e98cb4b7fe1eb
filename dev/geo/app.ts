import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { RoutingEngine } from './routingEngine';
import { findNearbyEntries, searchEntries, type IndexEntry } from './searchIndex';

const latitudeSchema = z.coerce.number().min(-90).max(90);
const longitudeSchema = z.coerce.number().min(-180).max(180);
const limitSchema = z.coerce.number().int().positive();

// Photon answers an unknown parameter with 400, hence the strict objects.
const searchQuerySchema = z.strictObject({
  q: z.string(),
  limit: limitSchema.default(15),
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
});
const reverseQuerySchema = z.strictObject({
  lat: latitudeSchema,
  lon: longitudeSchema,
  limit: limitSchema.default(1),
});
const routeBodySchema = z.looseObject({});
const engineErrorSchema = z.object({ code: z.number(), httpCode: z.number(), message: z.string() });

function createFeatureCollection(entries: IndexEntry[]) {
  return {
    type: 'FeatureCollection',
    features: entries.map(({ lat, lon, properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties,
    })),
  };
}

/** Serves Photon's `/api` and `/reverse` and Valhalla's `/route`, which is 503 without `engine`. */
export function buildGeoApp(index: IndexEntry[], engine: RoutingEngine | null): FastifyInstance {
  const app = Fastify();

  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof z.ZodError)
      return reply.code(400).send({ message: z.prettifyError(error) });
    const engineError = engineErrorSchema.safeParse(error);
    if (!engineError.success) return reply.send(error);
    const { code, httpCode, message } = engineError.data;
    return reply.code(httpCode).send({ error_code: code, error: message, status_code: httpCode });
  });

  app.get('/status', () => ({ hasRouting: engine !== null }));

  app.get('/api', (request) => {
    const { q, limit, lat, lon } = searchQuerySchema.parse(request.query);
    const bias = lat === undefined || lon === undefined ? undefined : { lat, lon };
    return createFeatureCollection(searchEntries(index, q, bias).slice(0, limit));
  });

  app.get('/reverse', (request) => {
    const { limit, ...position } = reverseQuerySchema.parse(request.query);
    return createFeatureCollection(findNearbyEntries(index, position).slice(0, limit));
  });

  app.post('/route', (request, reply) => {
    if (!engine)
      return reply.code(503).send({ error: 'Valhalla has no binaries for this platform' });
    return engine.route(routeBodySchema.parse(request.body));
  });

  return app;
}
