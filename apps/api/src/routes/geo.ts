import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { RATE_LIMITS, scaleRateLimit } from '../limits';
import { findRouteSchema, reverseGeocodeSchema, searchLocationsSchema } from '../schemas/geo';
import { reverseGeocode, searchLocations } from '../services/geo/geocoding';
import { createRouteFinder } from '../services/geo/routing';

export const geoRoutes: FastifyPluginAsyncZod = async (app) => {
  const { photonUrl, valhallaUrl, rateLimitMultiplier } = app.config;
  const config = { rateLimit: scaleRateLimit(RATE_LIMITS.geo, rateLimitMultiplier) };
  const findRoute = createRouteFinder(valhallaUrl);

  function getPhotonOptions(request: FastifyRequest) {
    return { photonUrl, acceptLanguage: request.headers['accept-language'] };
  }

  app.get('/geo/search', { config, schema: searchLocationsSchema }, (request) => {
    const { q, lat, lng } = request.query;
    const bias = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return searchLocations(getPhotonOptions(request), q, bias);
  });

  app.get('/geo/reverse', { config, schema: reverseGeocodeSchema }, (request) =>
    reverseGeocode(getPhotonOptions(request), request.query),
  );

  app.get('/geo/route', { config, schema: findRouteSchema }, ({ query }) =>
    findRoute([query.from, ...(query.via ?? []), query.to]),
  );
};
