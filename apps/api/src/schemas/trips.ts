import { EXTRA_COST_KINDS, validateTrip, LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import {
  checkRule,
  createTextSchema,
  currencySchema,
  defineComponent,
  idSchema,
  instantSchema,
  integerSchema,
  userKindSchema,
} from './common';
import { pageQuerySchema } from './pagination';
import { distanceKmSchema, pathInputShape, pathShape } from './path';
import { vehicleSnapshotInputSchema, vehicleSnapshotSchema } from './vehicles';

export const extraCostSchema = defineComponent(
  'ExtraCost',
  z.object({
    kind: defineComponent('ExtraCostKind', z.enum(EXTRA_COST_KINDS)),
    amountCents: integerSchema,
    payerId: z.string(),
  }),
);

const extraCostInputSchema = extraCostSchema.extend({
  amountCents: z.int().min(1).max(LIMITS.maxCostCents),
  payerId: idSchema,
});

const participantInputSchema = z.object({
  userId: idSchema,
  isDriver: z.boolean(),
  isOneWay: z.boolean().default(false),
});

export const tripInputSchema = defineComponent(
  'TripInput',
  z
    .object({
      id: idSchema,
      ...pathInputShape,
      oneWayKm: distanceKmSchema,
      isReturn: z.boolean(),
      vehicleSnapshot: vehicleSnapshotInputSchema,
      price: z.number(),
      currency: currencySchema,
      tripAt: instantSchema,
      participants: z
        .array(participantInputSchema)
        .min(LIMITS.minParticipants)
        .max(LIMITS.maxParticipants),
      updatedAt: instantSchema,
      vehicleId: idSchema.nullable().default(null),
      routeId: idSchema.nullable().default(null),
      payerIds: z.array(idSchema).min(1).max(LIMITS.maxParticipants).nullable().default(null),
      extraCosts: z.array(extraCostInputSchema).max(LIMITS.extraCosts).default([]),
      fuelCostOverrideCents: z.int().min(0).max(LIMITS.maxCostCents).nullable().default(null),
      priceTypedAt: instantSchema
        .nullable()
        .optional()
        .describe('When the user typed the price, or null if they left it unchanged'),
    })
    .superRefine(checkRule(validateTrip)),
);

const tripParticipantSchema = defineComponent(
  'TripParticipant',
  z.object({
    userId: z.string(),
    displayName: z.string(),
    kind: userKindSchema,
    isDriver: z.boolean(),
    isOneWay: z.boolean(),
    shareCents: integerSchema,
    paidCents: integerSchema,
  }),
);

export const tripSchema = defineComponent(
  'Trip',
  z.object({
    id: z.string(),
    creatorId: z.string(),
    ...pathShape,
    oneWayKm: z.number(),
    isReturn: z.boolean(),
    totalKm: z.number(),
    vehicleSnapshot: vehicleSnapshotSchema,
    price: z.number(),
    currency: currencySchema,
    tripAt: z.string(),
    tripAtLocalHour: integerSchema,
    vehicleId: z.string().nullable(),
    routeId: z.string().nullable(),
    payerIds: z.array(z.string()).nullable(),
    extraCosts: z.array(extraCostSchema),
    fuelCostOverrideCents: integerSchema.nullable(),
    fuelCostCents: integerSchema,
    totalCost: integerSchema,
    participants: z.array(tripParticipantSchema),
    status: z.enum(['active', 'deleted', 'removed']),
    updatedAt: z.string(),
    changedAt: z.string().nullable(),
    changeSequence: integerSchema,
  }),
);

export const tripQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  role: z.enum(['driver', 'rider']).optional(),
  q: createTextSchema(LIMITS.searchQueryLength).optional(),
  from: instantSchema.optional().describe('Earliest tripAt, inclusive'),
  to: instantSchema.optional().describe('Latest tripAt, inclusive'),
});

export const tripPageSchema = defineComponent(
  'TripPage',
  z.object({ trips: z.array(tripSchema), nextCursor: z.string().nullable() }),
);

export type TripInput = z.output<typeof tripInputSchema>;
export type Trip = z.output<typeof tripSchema>;
export type TripQuery = z.output<typeof tripQuerySchema>;
export type TripPage = z.output<typeof tripPageSchema>;
