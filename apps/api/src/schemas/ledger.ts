import { LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import {
  currencySchema,
  defineComponent,
  idSchema,
  integerSchema,
  userKindSchema,
  userSummarySchema,
} from './common';
import { settlementSchema } from './settlements';
import { tripSchema } from './trips';

export const ledgerQuerySchema = z.object({
  writeIds: z
    .string()
    .describe('Comma-separated Idempotency-Key values')
    .transform((writeIds) => (writeIds === '' ? [] : writeIds.split(',')))
    .pipe(z.array(idSchema).max(LIMITS.ledgerWriteIds))
    .optional(),
});

const ledgerEntrySchema = defineComponent(
  'LedgerEntry',
  z.object({
    user: userSummarySchema,
    kind: userKindSchema,
    isFriend: z.boolean(),
    isOwnGuest: z.boolean(),
    tripCount: integerSchema,
    balances: z.array(z.object({ currency: currencySchema, netCents: integerSchema })),
    lastSettlements: z.array(z.object({ currency: currencySchema, settlementId: z.string() })),
  }),
);

export const ledgerSchema = defineComponent(
  'Ledger',
  z.object({
    entries: z.array(ledgerEntrySchema),
    totals: z.object({ tripCount: integerSchema, totalKm: z.number() }),
    appliedWriteIds: z.array(z.string()),
  }),
);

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
    items: z.array(activityItemSchema),
    nextCursor: z.string().nullable(),
  }),
);

export const exportQuerySchema = z.object({ userId: idSchema.optional() });

/** Fastify sends a stream as it is, so this schema only documents the reply. */
export const csvStreamSchema = z
  .unknown()
  .meta({ type: 'string', description: 'UTF-8 with a byte order mark' });

export type Ledger = z.output<typeof ledgerSchema>;
export type ActivityItem = z.output<typeof activityItemSchema>;
export type ActivityPage = z.output<typeof activityPageSchema>;
