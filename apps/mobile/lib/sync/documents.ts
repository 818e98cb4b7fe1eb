import { z } from 'zod';
import {
  activityItemSchema,
  counterpartySchema,
  currencySchema,
  expenseSchema,
  groupDriverSchema,
  groupEntrySchema,
  groupRateSchema,
  groupSchema,
  knownUserSchema,
  leaderboardEntrySchema,
  optionalStringSchema,
  settlementSchema,
  tripSchema,
} from './records';

// The replies that hold lists of records. Like the records, these are a stored format.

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
  return z.object({
    trips: listOf(tripSchema),
    expenses: listOf(expenseSchema).default([]),
    settlements: listOf(settlementSchema),
  });
}

/** The schemas of the documents that hold lists. */
export function createDocumentSchemas(listOf: ListSchemaFactory) {
  const recordSet = createRecordSetSchema(listOf);
  const balances = listOf(z.object({ currency: currencySchema, netCents: z.number() }));
  const ledgerEntry = counterpartySchema.extend({
    isFriend: z.boolean(),
    isOwnGuest: z.boolean(),
    tripCount: z.number(),
    isBlocked: z.boolean().default(false),
    paymentDetails: optionalStringSchema,
    balances,
    guestBalances: listOf(counterpartySchema.extend({ balances })).default([]),
    lastSettlements: listOf(z.object({ currency: currencySchema, settlementId: z.string() })),
  });
  const ledger = z.object({
    entries: listOf(ledgerEntry),
    groups: listOf(groupSchema).default([]),
    totals: z.object({ tripCount: z.number(), totalKm: z.number() }),
    /** The queued writes that the balances include. */
    appliedWriteIds: z.array(z.string()),
    /** The versions that the balances include of the records that queued writes change. */
    records: recordSet.default({ trips: [], expenses: [], settlements: [] }),
    /** The claimed guests among those that queued writes name. */
    claims: z.array(z.object({ guestId: z.string(), claimant: knownUserSchema })).default([]),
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
    groupEntryPage: z.object({ items: listOf(groupEntrySchema), nextCursor }),
    groupDefaults: z.object({ drivers: listOf(groupDriverSchema), rates: listOf(groupRateSchema) }),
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
export type GroupEntryPage = z.output<DocumentSchemas['groupEntryPage']>;
export type GroupDefaults = z.output<DocumentSchemas['groupDefaults']>;
