import { LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import {
  createNameSchema,
  currencySchema,
  defineComponent,
  idSchema,
  integerSchema,
} from './common';
import { distanceKmSchema, pathInputShape, pathShape } from './path';
import { extraCostSchema } from './trips';

const routeNameSchema = createNameSchema(LIMITS.routeNameLength);

export const savedRouteInputSchema = defineComponent(
  'SavedRouteInput',
  z.object({
    id: idSchema,
    name: routeNameSchema,
    ...pathInputShape,
    distanceKm: distanceKmSchema,
  }),
);

export const routeNameInputSchema = defineComponent(
  'RouteNameInput',
  z.object({ name: routeNameSchema }),
);

const routeLastTripSchema = defineComponent(
  'RouteLastTrip',
  z.object({
    vehicleId: z.string().nullable(),
    isReturn: z.boolean(),
    currency: currencySchema,
    participants: z.array(
      z.object({ userId: z.string(), isDriver: z.boolean(), isOneWay: z.boolean() }),
    ),
    payerIds: z.array(z.string()).nullable(),
    extraCosts: z.array(extraCostSchema),
    fuelCostOverrideCents: integerSchema.nullable(),
  }),
);

export const savedRouteSchema = defineComponent(
  'SavedRoute',
  z.object({
    id: z.string(),
    name: z.string(),
    ...pathShape,
    distanceKm: z.number(),
    lastUsedAt: z.string().nullable(),
    lastTrip: routeLastTripSchema.nullable(),
  }),
);

export const savedRouteListSchema = defineComponent(
  'SavedRouteList',
  z.object({ routes: z.array(savedRouteSchema) }),
);

export type RouteLastTrip = z.output<typeof routeLastTripSchema>;
export type SavedRouteInput = z.output<typeof savedRouteInputSchema>;
export type SavedRoute = z.output<typeof savedRouteSchema>;
