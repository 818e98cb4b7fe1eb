import { LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import { createNameSchema, defineComponent, latitudeSchema, longitudeSchema } from './common';

/** `z.coerce.number()` would read an empty parameter as 0. */
const decimalSchema = z.string().trim().min(1).transform(Number);

const pointParameterSchema = z
  .string()
  .describe('lat,lng in decimal degrees')
  .transform((point) => point.split(','))
  .pipe(z.tuple([decimalSchema.pipe(latitudeSchema), decimalSchema.pipe(longitudeSchema)]))
  .transform(([lat, lng]) => ({ lat, lng }));

/** The query parser gives a string for a parameter that occurs once. */
const viaParameterSchema = z.preprocess(
  (parameter) => (typeof parameter === 'string' ? [parameter] : parameter),
  z.array(pointParameterSchema).max(LIMITS.stops),
);

/** An invalid parameter passes through unchanged, for the number schema to reject. */
function parseDecimalParameter(parameter: unknown): unknown {
  return decimalSchema.safeParse(parameter).data ?? parameter;
}

const coordinatesQuerySchema = z.object({
  lat: z.preprocess(parseDecimalParameter, latitudeSchema),
  lng: z.preprocess(parseDecimalParameter, longitudeSchema),
});

const geoLocationSchema = defineComponent(
  'GeoLocation',
  z.object({ label: z.string(), lat: z.number(), lng: z.number() }),
);

export const searchLocationsSchema = {
  operationId: 'searchLocations',
  querystring: coordinatesQuerySchema
    .partial()
    .extend({ q: createNameSchema(LIMITS.searchQueryLength) }),
  response: { 200: defineComponent('GeoLocationList', z.array(geoLocationSchema)) },
};

export const reverseGeocodeSchema = {
  operationId: 'reverseGeocode',
  querystring: coordinatesQuerySchema,
  response: { 200: geoLocationSchema },
};

export const findRouteSchema = {
  operationId: 'findRoute',
  querystring: z.object({
    from: pointParameterSchema,
    to: pointParameterSchema,
    via: viaParameterSchema.optional(),
  }),
  response: {
    200: defineComponent(
      'GeoRoute',
      z.object({
        distanceKm: z.number(),
        legDistancesKm: z
          .array(z.number())
          .describe('To each via point, and then to the destination'),
        polyline: z.string(),
      }),
    ),
  },
};
