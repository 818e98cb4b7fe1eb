import {
  BADGE_KEYS,
  CURRENCY_CODES,
  DISTANCE_UNITS,
  EFFICIENCY_UNITS,
  EXPENSE_KINDS,
  EXTRA_COST_KINDS,
  FUEL_SOURCES,
  FUEL_TYPES,
  SPLIT_MODES,
} from '@pitsplit/shared';
import { z } from 'zod';

// The server's records as this phone keeps them, in its cache and its queue. These schemas are a
// stored format: a new field needs a default, or a new format version with a migration. They also
// parse replies, where `.catch` stands in for an unknown value that no amount depends on.

export const currencySchema = z.enum(CURRENCY_CODES);
export const userSummarySchema = z.object({ id: z.string(), displayName: z.string() });
const userKindSchema = z.enum(['account', 'guest', 'deleted']).catch('account');

export const knownUserSchema = userSummarySchema.extend({ kind: userKindSchema });
export const optionalStringSchema = z.string().nullable().default(null);
const optionalNumberSchema = z.number().nullable().default(null);
const idListSchema = z.array(z.string()).default([]);

export const counterpartySchema = z.object({ user: userSummarySchema, kind: userKindSchema });

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  inviteCode: z.string().nullable(),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('km'),
  currency: currencySchema.catch('USD'),
  hasRecoveryCode: z.boolean(),
  paymentDetails: optionalStringSchema,
  createdAt: z.string(),
});

export const supportSchema = z.object({
  operatorName: z.string().nullable(),
  supportContact: z.string().nullable(),
});

/** The end points and road geometry that trips and saved routes share. */
export const routePathSchema = z.object({
  originLabel: z.string(),
  originLat: z.number().nullable(),
  originLng: z.number().nullable(),
  destLabel: z.string(),
  destLat: z.number().nullable(),
  destLng: z.number().nullable(),
  polyline: z.string().nullable(),
  stops: z
    .array(z.object({ label: z.string(), lat: z.number().nullable(), lng: z.number().nullable() }))
    .default([]),
  legDistancesKm: z.array(z.number()).nullable().default(null),
});

export const vehicleSnapshotSchema = z.object({
  nickname: z.string(),
  fuelType: z.enum(FUEL_TYPES),
  efficiency: z.number(),
  efficiencyUnit: z.enum(EFFICIENCY_UNITS),
});

export const extraCostSchema = z.object({
  kind: z.enum(EXTRA_COST_KINDS).catch('other'),
  amountCents: z.number(),
  payerId: z.string(),
});

/** Orders the versions of a record, and places each relative to a ledger. 0 until the server has it. */
const changeSequenceSchema = z.number().default(0);

const debtSchema = z.object({
  debtorId: z.string(),
  creditorId: z.string(),
  amountCents: z.number(),
});

export const tripSchema = routePathSchema.extend({
  id: z.string(),
  creatorId: z.string(),
  creatorName: z.string().default(''),
  groupId: optionalStringSchema,
  note: optionalStringSchema,
  oneWayKm: z.number(),
  isReturn: z.boolean(),
  totalKm: z.number(),
  vehicleSnapshot: vehicleSnapshotSchema,
  vehicleOwnerId: optionalStringSchema,
  price: z.number().nullable(),
  currency: currencySchema,
  tripAt: z.string(),
  tripAtLocalHour: z.number(),
  vehicleId: z.string().nullable(),
  routeId: z.string().nullable(),
  payerIds: z.array(z.string()).nullable(),
  extraCosts: z.array(extraCostSchema),
  fuelCostOverrideCents: z.number().nullable(),
  fuelCostCents: z.number(),
  totalCost: z.number(),
  convertedTotalCents: optionalNumberSchema,
  participants: z.array(
    z.object({
      userId: z.string(),
      displayName: z.string(),
      kind: userKindSchema,
      isDriver: z.boolean(),
      isOneWay: z.boolean(),
      riddenKm: optionalNumberSchema,
      shareCount: z.number().default(1),
      shareCents: z.number(),
      paidCents: z.number(),
      convertedShareCents: optionalNumberSchema,
      convertedPaidCents: optionalNumberSchema,
    }),
  ),
  declinedUserIds: idListSchema,
  debts: z.array(debtSchema).nullable().default(null),
  status: z.enum(['active', 'deleted', 'removed']),
  updatedAt: z.string(),
  changedAt: z.string().nullable(),
  changeSequence: changeSequenceSchema,
});

export const settlementSchema = z
  .object({
    id: z.string(),
    groupId: optionalStringSchema,
    fromUser: z.string(),
    toUser: z.string(),
    amountCents: z.number(),
    overpaidCents: z.number().default(0),
    currency: currencySchema,
    createdBy: z.string(),
    createdAt: z.string(),
    paidAt: z.string().optional(),
    voidedAt: z.string().nullable(),
    voidedBy: z.string().nullable(),
    users: z.array(knownUserSchema).default([]),
    changeSequence: changeSequenceSchema,
  })
  .transform((settlement) => ({
    ...settlement,
    paidAt: settlement.paidAt ?? settlement.createdAt,
  }));

export const expenseSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  creatorId: z.string(),
  kind: z.enum(EXPENSE_KINDS).catch('other'),
  title: z.string(),
  amountCents: z.number(),
  currency: currencySchema,
  convertedTotalCents: optionalNumberSchema,
  payerId: z.string(),
  splitMode: z.enum(SPLIT_MODES).catch('shares'),
  tripIds: z.array(z.string()),
  shares: z.array(
    z.object({
      userId: z.string(),
      weight: z.number(),
      shareCents: z.number(),
      convertedShareCents: optionalNumberSchema,
    }),
  ),
  declinedUserIds: idListSchema,
  users: z.array(knownUserSchema),
  spentAt: z.string(),
  status: z.enum(['active', 'deleted']),
  updatedAt: z.string(),
  changedAt: z.string().nullable(),
  changeSequence: changeSequenceSchema,
});

/** The fields of a listed record that its schema restores when absent, each with its default as JSON. */
const DEFAULT_JSON_BY_FIELD = new Map([
  ...[
    'groupId',
    'note',
    'vehicleOwnerId',
    'legDistancesKm',
    'riddenKm',
    'debts',
    'convertedTotalCents',
    'convertedShareCents',
    'convertedPaidCents',
  ].map((field) => [field, 'null'] as const),
  ['stops', '[]'],
  ['declinedUserIds', '[]'],
  ['shareCount', '1'],
]);

/** Most records use few options. Omitting the rest lets a third more of them fit the cache. */
export function omitDefaults(record: unknown): unknown {
  const isDefault = (field: string, value: unknown) =>
    DEFAULT_JSON_BY_FIELD.has(field) && DEFAULT_JSON_BY_FIELD.get(field) === JSON.stringify(value);
  return JSON.parse(
    JSON.stringify(record, (field, value: unknown) =>
      isDefault(field, value) ? undefined : value,
    ),
  );
}

export const activityItemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('trip'), trip: tripSchema }),
  z.object({ type: z.literal('settlement'), settlement: settlementSchema }),
]);

export const groupEntrySchema = z.discriminatedUnion('type', [
  ...activityItemSchema.options,
  z.object({ type: z.literal('expense'), expense: expenseSchema }),
]);

const groupMemberSchema = counterpartySchema.extend({
  isFormer: z.boolean(),
  sourceGuestId: z.string().nullable(),
  paymentDetails: z.string().nullable(),
  paidCents: z.number(),
  shareCents: z.number(),
  sentCents: z.number(),
  receivedCents: z.number(),
  netCents: z.number(),
  driverTripCount: z.number(),
});

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: currencySchema,
  fuelSource: z.enum(FUEL_SOURCES),
  /** Null until the server has the group. */
  joinCode: z.string().nullable(),
  ownerId: z.string(),
  isArchived: z.boolean(),
  createdAt: z.string(),
  changeSequence: changeSequenceSchema,
  totalCents: z.number(),
  tripCount: z.number(),
  totalKm: z.number(),
  firstEntryAt: z.string().nullable(),
  lastEntryAt: z.string().nullable(),
  netCents: z.number(),
  members: z.array(groupMemberSchema),
});

export const groupDriverSchema = z.object({
  userId: z.string(),
  vehicleOwnerId: z.string(),
  vehicleSnapshot: vehicleSnapshotSchema,
  price: z.number().nullable(),
  currency: currencySchema,
  tripAt: z.string(),
});

export const groupRateSchema = z.object({
  currency: currencySchema,
  totalCents: z.number(),
  convertedTotalCents: z.number(),
  at: z.string(),
});

export const badgeSchema = z.object({
  badgeKey: z.enum(BADGE_KEYS),
  earnedAt: z.string().nullable(),
  progress: z.number(),
  isCelebrated: z.boolean(),
});

export const leaderboardEntrySchema = z.object({
  user: userSummarySchema,
  totalKm: z.number(),
  driverKm: z.number(),
  tripCount: z.number(),
  driverTripCount: z.number(),
  spendCents: z.number(),
});

export type ActivityItem = z.output<typeof activityItemSchema>;
/** A row of History or of a group's timeline. Every `ActivityItem` is one too. */
export type GroupEntry = z.output<typeof groupEntrySchema>;
export type StoredGroup = z.output<typeof groupSchema>;
export type StoredExpense = z.output<typeof expenseSchema>;
export type Counterparty = z.output<typeof counterpartySchema>;
export type StoredTrip = z.output<typeof tripSchema>;
export type StoredSettlement = z.output<typeof settlementSchema>;
