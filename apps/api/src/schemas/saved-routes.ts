import { LIMITS, validateLegs, validateRoles } from '@pitsplit/shared';
import { z } from 'zod';
import {
  checkRule,
  createNameSchema,
  currencySchema,
  defineComponent,
  idSchema,
  integerSchema,
} from './common';
import { distanceKmSchema, pathInputShape, pathShape, stopsInputShape, stopsShape } from './path';
import { extraCostSchema, tripInputSchema } from './trips';

const routeNameSchema = createNameSchema(LIMITS.routeNameLength);

const { vehicleId, isReturn, currency, participants, payerIds, extraCosts, groupId } =
  tripInputSchema.shape;

export const usualTripInputSchema = defineComponent(
  'UsualTripInput',
  z
    .object({ vehicleId, isReturn, currency, participants, payerIds, extraCosts, groupId })
    .superRefine(checkRule(validateRoles)),
);

export const savedRouteInputSchema = defineComponent(
  'SavedRouteInput',
  z
    .object({
      id: idSchema,
      name: routeNameSchema,
      ...pathInputShape,
      distanceKm: distanceKmSchema,
      usualTrip: usualTripInputSchema
        .optional()
        .describe('Defaults to that of the first trip logged on the route'),
      ...stopsInputShape,
    })
    .superRefine(checkRule(validateLegs)),
);

export const routeNameInputSchema = defineComponent(
  'RouteNameInput',
  z.object({ name: routeNameSchema }),
);

const usualTripSchema = defineComponent(
  'UsualTrip',
  z.object({
    groupId: z.string().nullable(),
    vehicleId: z.string().nullable(),
    isReturn: z.boolean(),
    currency: currencySchema,
    participants: z.array(
      z.object({
        userId: z.string(),
        isDriver: z.boolean(),
        isOneWay: z.boolean(),
        riddenKm: z.number().nullable(),
        shareCount: integerSchema,
      }),
    ),
    payerIds: z.array(z.string()).nullable(),
    extraCosts: z.array(extraCostSchema),
  }),
);

const routeLastTripSchema = defineComponent(
  'RouteLastTrip',
  usualTripSchema.extend({ fuelCostOverrideCents: integerSchema.nullable() }),
);

export const savedRouteSchema = defineComponent(
  'SavedRoute',
  z.object({
    id: z.string(),
    name: z.string(),
    ...pathShape,
    ...stopsShape,
    distanceKm: z.number(),
    lastUsedAt: z.string().nullable(),
    usualTrip: usualTripSchema.nullable(),
    lastTrip: routeLastTripSchema.nullable().describe('usualTrip, for version 1.0 of the app'),
  }),
);

export const savedRouteListSchema = defineComponent(
  'SavedRouteList',
  z.object({ routes: z.array(savedRouteSchema) }),
);

export type SavedRouteInput = z.output<typeof savedRouteInputSchema>;
export type SavedRoute = z.output<typeof savedRouteSchema>;
