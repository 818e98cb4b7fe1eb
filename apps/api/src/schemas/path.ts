import { convertToKm, LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from './common';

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

/** Rounded to the stored decimals, so that a reply equals what a later read returns. */
export const distanceKmSchema = z
  .number()
  .min(LIMITS.minDistanceKm)
  .max(LIMITS.maxDistanceKm)
  .overwrite((distanceKm) => convertToKm(distanceKm, 'km'));
