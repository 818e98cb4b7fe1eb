import { LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import { guestBalanceSchema } from './claims';
import {
  currencySchema,
  defineComponent,
  idSchema,
  integerSchema,
  knownUserSchema,
  userKindSchema,
  userSummarySchema,
} from './common';
import { expenseSchema } from './expenses';
import { groupSchema } from './groups';
import { pageQuerySchema } from './pagination';
import { settlementSchema } from './settlements';
import { tripSchema } from './trips';

const createIdListSchema = (description: string) =>
  z
    .string()
    .describe(description)
    .transform((ids) => (ids === '' ? [] : ids.split(',')))
    .pipe(z.array(idSchema).max(LIMITS.ledgerWriteIds))
    .optional();

export const ledgerQuerySchema = z.object({
  writeIds: createIdListSchema('Comma-separated Idempotency-Key values'),
  recordIds: createIdListSchema('Comma-separated ids of trips, expenses and settlements'),
  guestIds: createIdListSchema('Comma-separated ids of guests, for claims'),
  since: z.coerce.number().int().min(0).optional().describe("An earlier reply's changeSequence"),
});

const ledgerRecordsSchema = defineComponent(
  'LedgerRecords',
  z.object({
    trips: z.array(tripSchema),
    expenses: z.array(expenseSchema),
    settlements: z.array(settlementSchema),
  }),
);

const ledgerEntrySchema = defineComponent(
  'LedgerEntry',
  z.object({
    user: userSummarySchema,
    kind: userKindSchema,
    isFriend: z.boolean(),
    isOwnGuest: z.boolean(),
    tripCount: integerSchema,
    isBlocked: z.boolean().describe('The caller has blocked this user'),
    paymentDetails: z.string().nullable(),
    balances: z.array(z.object({ currency: currencySchema, netCents: integerSchema })),
    guestBalances: z
      .array(guestBalanceSchema)
      .describe("An own guest's open balances with everyone else. Positive when the guest is owed"),
    lastSettlements: z.array(z.object({ currency: currencySchema, settlementId: z.string() })),
  }),
);

export const ledgerSchema = defineComponent(
  'Ledger',
  z.object({
    entries: z.array(ledgerEntrySchema),
    groups: z.array(groupSchema),
    totals: z.object({ tripCount: integerSchema, totalKm: z.number() }),
    appliedWriteIds: z.array(z.string()),
    changeSequence: integerSchema,
    changes: ledgerRecordsSchema
      .nullable()
      .describe('The records that changed after since. Null when cached lists must be dropped'),
    records: ledgerRecordsSchema,
    claims: z
      .array(z.object({ guestId: z.string(), claimant: knownUserSchema }))
      .describe('Those of guestIds that have been claimed'),
    recentSettlements: z.array(settlementSchema),
  }),
);

export const activityQuerySchema = pageQuerySchema.extend({
  includeGuestPayments: z.stringbool().default(false),
});

const activityItemSchema = defineComponent(
  'ActivityItem',
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('trip'), trip: tripSchema }),
    z.object({ type: z.literal('settlement'), settlement: settlementSchema }),
  ]),
);

export const activityPageSchema = defineComponent(
  'ActivityPage',
  z.object({
    user: userSummarySchema,
    kind: userKindSchema,
    isRemoved: z.boolean().describe('The user is a guest whom their owner has removed'),
    items: z.array(activityItemSchema),
    nextCursor: z.string().nullable(),
  }),
);

export type LedgerQuery = z.output<typeof ledgerQuerySchema>;
export type LedgerRecords = z.output<typeof ledgerRecordsSchema>;
export type Ledger = z.output<typeof ledgerSchema>;
export type ActivityItem = z.output<typeof activityItemSchema>;
export type ActivityPage = z.output<typeof activityPageSchema>;
