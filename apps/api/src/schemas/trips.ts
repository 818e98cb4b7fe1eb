import { EXTRA_COST_KINDS, LIMITS, MAX_AMOUNT_CENTS, validateTrip } from '@pitsplit/shared';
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
import {
  createDistanceSchema,
  distanceKmSchema,
  pathInputShape,
  pathShape,
  stopsInputShape,
  stopsShape,
} from './path';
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
  amountCents: z.int().min(1).max(MAX_AMOUNT_CENTS),
  payerId: idSchema,
});

const participantInputSchema = z.object({
  userId: idSchema,
  isDriver: z.boolean(),
  isOneWay: z.boolean().default(false),
  riddenKm: createDistanceSchema(0, 2 * LIMITS.maxDistanceKm)
    .nullable()
    .default(null)
    .describe("A rider's own total distance: above 0, and at most totalKm"),
  shareCount: z.int().min(0).max(LIMITS.maxShareCount).default(1),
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
      price: z
        .number()
        .nullable()
        .describe('May be null with fuelCostOverrideCents, or in a group that counts receipts'),
      currency: currencySchema,
      tripAt: instantSchema,
      participants: z.array(participantInputSchema).min(1).max(LIMITS.maxParticipants),
      updatedAt: instantSchema,
      vehicleId: idSchema.nullable().default(null),
      routeId: idSchema.nullable().default(null),
      payerIds: z.array(idSchema).min(1).max(LIMITS.maxParticipants).nullable().default(null),
      extraCosts: z.array(extraCostInputSchema).max(LIMITS.extraCosts).default([]),
      fuelCostOverrideCents: z.int().min(0).max(MAX_AMOUNT_CENTS).nullable().default(null),
      ...stopsInputShape,
      note: createTextSchema(LIMITS.noteLength)
        .transform((note) => note || null)
        .nullable()
        .default(null),
      groupId: idSchema.nullable().default(null),
      convertedTotalCents: z
        .int()
        .min(0)
        .max(MAX_AMOUNT_CENTS)
        .nullable()
        .default(null)
        .describe("The total in the group's currency, when the trip has another"),
      vehicleOwnerId: idSchema
        .nullable()
        .default(null)
        .describe("Whose vehicle the snapshot is. Null for the creator's"),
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
    riddenKm: z.number().nullable(),
    shareCount: integerSchema,
    shareCents: integerSchema,
    paidCents: integerSchema,
    convertedShareCents: integerSchema.nullable(),
    convertedPaidCents: integerSchema.nullable(),
  }),
);

const debtSchema = defineComponent(
  'Debt',
  z.object({ debtorId: z.string(), creditorId: z.string(), amountCents: integerSchema }),
);

export const tripSchema = defineComponent(
  'Trip',
  z.object({
    id: z.string(),
    creatorId: z.string(),
    creatorName: z.string(),
    groupId: z.string().nullable(),
    ...pathShape,
    ...stopsShape,
    note: z.string().nullable(),
    oneWayKm: z.number(),
    isReturn: z.boolean(),
    totalKm: z.number(),
    vehicleSnapshot: vehicleSnapshotSchema,
    vehicleOwnerId: z.string().nullable(),
    price: z.number().nullable(),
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
    convertedTotalCents: integerSchema.nullable(),
    participants: z.array(tripParticipantSchema).describe('With their amounts before any decline'),
    declinedUserIds: z
      .array(z.string())
      .describe('The participants whose share and payment pass to the creator'),
    debts: z
      .array(debtSchema)
      .nullable()
      .describe('The debts before any decline, once a claim has fixed them. Otherwise null'),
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
