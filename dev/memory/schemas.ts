import {
  convertToKm,
  LIMITS,
  parseDisplayName,
  parseInviteCode,
  parseName,
  parseOptionalText,
} from '@pitsplit/shared';
import { z } from 'zod';
import * as generated from '@/lib/api/generated/zod.gen';
import { createParsedField } from '@/lib/forms/createParsedField';

// The generated request schemas, with the shared parsers for what OpenAPI cannot express.

function createNameSchema(maxLength: number) {
  return createParsedField((text) => parseName(text, maxLength));
}

function createTextSchema(maxLength: number) {
  return createParsedField((text) => parseOptionalText(text, maxLength));
}

const labelSchema = createTextSchema(LIMITS.locationLabelLength);
const pathShape = {
  originLabel: labelSchema,
  destLabel: labelSchema,
  // The generator drops the default of an array of objects.
  stops: generated.zTripInput.shape.stops.default([]),
};
const nicknameShape = { nickname: createNameSchema(LIMITS.nicknameLength) };
const distanceKmSchema = generated.zTripInput.shape.oneWayKm.overwrite((distanceKm) =>
  convertToKm(distanceKm, 'km'),
);

/** This server has no groups, so a request can name none. */
const noGroupShape = { groupId: z.null().default(null) };

export const idSchema = z.guid().toLowerCase();

export const profileInputSchema = generated.zProfileInput.extend({
  displayName: createParsedField(parseDisplayName).optional(),
});

export const friendInputSchema = generated.zFriendInput.extend({
  code: createParsedField(parseInviteCode),
});

export const vehicleInputSchema = generated.zVehicleInput.extend(nicknameShape);

export const routeNameInputSchema = generated.zRouteNameInput.extend({
  name: createNameSchema(LIMITS.routeNameLength),
});

export const routeInputSchema = generated.zSavedRouteInput.extend({
  ...routeNameInputSchema.shape,
  ...pathShape,
  distanceKm: distanceKmSchema,
});

export const tripInputSchema = generated.zTripInput.extend({
  ...noGroupShape,
  ...pathShape,
  note: createTextSchema(LIMITS.noteLength).nullable().default(null),
  oneWayKm: distanceKmSchema,
  vehicleSnapshot: generated.zVehicleSnapshot.extend(nicknameShape),
});

export const settlementInputSchema = generated.zSettlementInput
  .extend(noGroupShape)
  .refine(({ fromUser, toUser }) => fromUser !== toUser, 'fromUser and toUser must differ');

export const tripFilterSchema = z
  .object({
    userId: idSchema,
    role: z.enum(['driver', 'rider']),
    q: z.string(),
    from: z.iso.datetime({ offset: true }),
    to: z.iso.datetime({ offset: true }),
  })
  .partial();

export const historyFilterSchema = tripFilterSchema.extend({ groupId: idSchema.optional() });

const idListSchema = z
  .string()
  .transform((ids) => (ids === '' ? [] : ids.split(',')))
  .pipe(z.array(idSchema).max(LIMITS.ledgerWriteIds))
  .default([]);

export const ledgerQuerySchema = z.object({ writeIds: idListSchema, recordIds: idListSchema });

export const leaderboardQuerySchema = z.object({
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .optional(),
});

const decimalSchema = z.string().trim().min(1).transform(Number);

export const coordinatesSchema = z.object({
  lat: decimalSchema.pipe(z.number().min(-90).max(90)),
  lng: decimalSchema.pipe(z.number().min(-180).max(180)),
});

const pointSchema = z
  .string()
  .transform((point) => point.split(','))
  .pipe(z.tuple([coordinatesSchema.shape.lat, coordinatesSchema.shape.lng]))
  .transform(([lat, lng]) => ({ lat, lng }));

export const geoRouteQuerySchema = z.object({
  from: pointSchema,
  via: z.preprocess((via) => [via ?? []].flat(), z.array(pointSchema).max(LIMITS.stops)),
  to: pointSchema,
});

export const geoSearchQuerySchema = z.object({ q: createNameSchema(LIMITS.searchQueryLength) });
