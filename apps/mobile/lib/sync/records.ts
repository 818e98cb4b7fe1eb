import {
  BADGE_KEYS,
  CURRENCY_CODES,
  DISTANCE_UNITS,
  EFFICIENCY_UNITS,
  EXTRA_COST_KINDS,
  FUEL_TYPES,
} from '@pitsplit/shared';
import { z } from 'zod';

// The server's records as this phone keeps them, in its cache and its queue. These schemas are a
// stored format: a new field needs a default, or a new format version with a migration. They also
// parse replies, where `.catch` stands in for an unknown value that no amount depends on.

export const currencySchema = z.enum(CURRENCY_CODES);
export const userSummarySchema = z.object({ id: z.string(), displayName: z.string() });
const userKindSchema = z.enum(['account', 'guest', 'deleted']).catch('account');

export const counterpartySchema = z.object({ user: userSummarySchema, kind: userKindSchema });

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  inviteCode: z.string().nullable(),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('km'),
  currency: currencySchema.catch('USD'),
  hasRecoveryCode: z.boolean(),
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

export const tripSchema = routePathSchema.extend({
  id: z.string(),
  creatorId: z.string(),
  oneWayKm: z.number(),
  isReturn: z.boolean(),
  totalKm: z.number(),
  vehicleSnapshot: vehicleSnapshotSchema,
  price: z.number(),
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
  participants: z.array(
    z.object({
      userId: z.string(),
      displayName: z.string(),
      kind: userKindSchema,
      isDriver: z.boolean(),
      isOneWay: z.boolean(),
      shareCents: z.number(),
      paidCents: z.number(),
    }),
  ),
  status: z.enum(['active', 'deleted', 'removed']),
  updatedAt: z.string(),
  changedAt: z.string().nullable(),
  changeSequence: changeSequenceSchema,
});

const tripFiguresSchema = z.object({
  currency: currencySchema,
  shareCents: z.number(),
  paidCents: z.number(),
  debts: z.array(
    z.object({ debtorId: z.string(), creditorId: z.string(), amountCents: z.number() }),
  ),
});

export const changedTripSchema = tripSchema.extend({
  edits: z
    .array(z.object({ changedAt: z.string(), before: tripFiguresSchema.nullable() }))
    .default([]),
});

export const settlementSchema = z
  .object({
    id: z.string(),
    fromUser: z.string(),
    toUser: z.string(),
    amountCents: z.number(),
    currency: currencySchema,
    createdBy: z.string(),
    createdAt: z.string(),
    paidAt: z.string().optional(),
    voidedAt: z.string().nullable(),
    voidedBy: z.string().nullable(),
    changeSequence: changeSequenceSchema,
  })
  .transform((settlement) => ({
    ...settlement,
    paidAt: settlement.paidAt ?? settlement.createdAt,
  }));

export const activityItemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('trip'), trip: tripSchema }),
  z.object({ type: z.literal('settlement'), settlement: settlementSchema }),
]);

export const badgeSchema = z.object({
  badgeKey: z.enum(BADGE_KEYS),
  earnedAt: z.string().nullable(),
  progress: z.number(),
  isCelebrated: z.boolean(),
});

const leaderboardEntrySchema = z.object({
  user: userSummarySchema,
  totalKm: z.number(),
  driverKm: z.number(),
  tripCount: z.number(),
  driverTripCount: z.number(),
  spendCents: z.number(),
});

/** Builds the schema of a list that leaves out each row that `rowSchema` rejects. */
export type ListSchemaFactory = <Row>(rowSchema: z.ZodType<Row>) => z.ZodType<Row[]>;

export function createListSchemaFactory(onSkippedRow: () => void): ListSchemaFactory {
  return (rowSchema) =>
    z.array(z.unknown()).transform((rows) =>
      rows.flatMap((row) => {
        const { success, data } = rowSchema.safeParse(row);
        if (!success) onSkippedRow();
        return success ? [data] : [];
      }),
    );
}

function createRecordSetSchema(listOf: ListSchemaFactory) {
  return z.object({ trips: listOf(tripSchema), settlements: listOf(settlementSchema) });
}

/** The schemas of the documents that hold lists. */
export function createDocumentSchemas(listOf: ListSchemaFactory) {
  const recordSet = createRecordSetSchema(listOf);
  const ledgerEntry = counterpartySchema.extend({
    isFriend: z.boolean(),
    isOwnGuest: z.boolean(),
    tripCount: z.number(),
    balances: listOf(z.object({ currency: currencySchema, netCents: z.number() })),
    lastSettlements: listOf(z.object({ currency: currencySchema, settlementId: z.string() })),
  });
  const ledger = z.object({
    entries: listOf(ledgerEntry),
    totals: z.object({ tripCount: z.number(), totalKm: z.number() }),
    /** The queued writes that the balances include. */
    appliedWriteIds: z.array(z.string()),
    /** The versions that the balances include of the records that queued writes change. */
    records: recordSet.default({ trips: [], settlements: [] }),
    recentSettlements: listOf(settlementSchema).default([]),
    /** The cached lists include every change up to this one. Null when that is unknown. */
    changeSequence: z.number().nullable().default(null),
  });
  const nextCursor = z.string().nullable();

  return {
    listOf,
    ledger,
    ledgerReply: ledger.extend({ changes: recordSet.nullable().default(null) }),
    tripPage: z.object({ trips: listOf(tripSchema), nextCursor }),
    activityPage: counterpartySchema.extend({
      isRemoved: z.boolean().default(false),
      items: listOf(activityItemSchema),
      nextCursor,
    }),
    leaderboard: z.union([
      z.object({ currency: currencySchema, entries: listOf(leaderboardEntrySchema) }),
      // Spend in an unknown currency cannot be shown. Distance and trips still can.
      z.object({
        currency: currencySchema.catch('USD'),
        entries: listOf(leaderboardEntrySchema.transform((entry) => ({ ...entry, spendCents: 0 }))),
      }),
    ]),
  };
}

export type DocumentSchemas = ReturnType<typeof createDocumentSchemas>;
export type CachedLedger = z.output<DocumentSchemas['ledger']>;
export type RecordSet = CachedLedger['records'];
export type TripPage = z.output<DocumentSchemas['tripPage']>;
export type ActivityPage = z.output<DocumentSchemas['activityPage']>;
export type ActivityItem = z.output<typeof activityItemSchema>;
export type Counterparty = z.output<typeof counterpartySchema>;
export type StoredTrip = z.output<typeof tripSchema>;
export type StoredSettlement = z.output<typeof settlementSchema>;
