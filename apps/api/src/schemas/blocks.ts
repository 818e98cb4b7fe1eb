import { z } from 'zod';
import { defineComponent, idSchema, integerSchema, userSummarySchema } from './common';
import { balanceChangeSchema } from './notifications';

export const blockInputSchema = defineComponent(
  'BlockInput',
  z.object({
    userId: idSchema,
    /** Also declines the entries, voids the settlements and leaves the groups that `BlockReversal` counts. */
    reverseEntries: z.boolean().default(false),
  }),
);

export const blockListSchema = defineComponent(
  'BlockList',
  z.object({ users: z.array(userSummarySchema) }),
);

export const blockReversalSchema = defineComponent(
  'BlockReversal',
  z.object({
    tripCount: integerSchema,
    expenseCount: integerSchema,
    settlementCount: integerSchema,
    /** The user's groups that the caller would leave. */
    groupCount: integerSchema,
    /** The change to the caller's balances with everyone, and to their groups' nets. */
    changes: z.array(balanceChangeSchema),
    /** What the user would then owe the caller. */
    remainingBalances: z.array(balanceChangeSchema),
  }),
);

export type BlockInput = z.output<typeof blockInputSchema>;
export type BlockReversal = z.output<typeof blockReversalSchema>;
