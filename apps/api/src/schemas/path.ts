import { convertToKm, LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import { createTextSchema, defineComponent, latitudeSchema, longitudeSchema } from './common';

const labelSchema = createTextSchema(LIMITS.locationLabelLength);

/** The fields that a trip and a saved route have in common. */
export const pathShape = {
  originLabel: z.string(),
  destLabel: z.string(),
  originLat: z.number().nullable(),
  originLng: z.number().nullable(),
  destLat: z.number().nullable(),
  destLng: z.number().nullable(),
  polyline: z.string().nullable(),
};

export const pathInputShape = {
  originLabel: labelSchema,
  destLabel: labelSchema,
  originLat: latitudeSchema.nullable().default(null),
  originLng: longitudeSchema.nullable().default(null),
  destLat: latitudeSchema.nullable().default(null),
  destLng: longitudeSchema.nullable().default(null),
  polyline: z
    .string()
    .max(LIMITS.polylineLength)
    .regex(/^[?-~]*$/, 'Expected an encoded polyline')
    .nullable()
    .default(null),
};

const stopSchema = defineComponent(
  'Stop',
  z.object({ label: z.string(), lat: z.number().nullable(), lng: z.number().nullable() }),
);

/** The stops of a trip or a saved route. */
export const stopsShape = {
  stops: z.array(stopSchema),
  legDistancesKm: z
    .array(z.number())
    .nullable()
    .describe('One way: to each stop, and then to the destination'),
};

const stopInputSchema = z.object({
  label: labelSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});

/** Rounded to the stored decimals, so that a reply equals what a later read returns. */
export function createDistanceSchema(minKm: number, maxKm: number) {
  return z
    .number()
    .min(minKm)
    .max(maxKm)
    .overwrite((distanceKm) => convertToKm(distanceKm, 'km'));
}

/** A schema with these fields also checks `validateLegs`. */
export const stopsInputShape = {
  stops: z.array(stopInputSchema).max(LIMITS.stops).default([]),
  legDistancesKm: z
    .array(createDistanceSchema(0, LIMITS.maxDistanceKm))
    .max(LIMITS.stops + 1)
    .nullable()
    .default(null),
};

export const distanceKmSchema = createDistanceSchema(LIMITS.minDistanceKm, LIMITS.maxDistanceKm);
