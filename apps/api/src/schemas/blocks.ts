import { z } from 'zod';
import { defineComponent, idSchema, integerSchema, userSummarySchema } from './common';
import { balanceChangeSchema } from './notifications';

export const blockInputSchema = defineComponent(
  'BlockInput',
  z.object({
    userId: idSchema,
    /** Also declines the trips and voids the settlements that `BlockReversal` counts. */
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
    settlementCount: integerSchema,
    /** The change to the caller's balances with everyone. */
    changes: z.array(balanceChangeSchema),
    /** What the user would then owe the caller. */
    remainingBalances: z.array(balanceChangeSchema),
  }),
);

export type BlockInput = z.output<typeof blockInputSchema>;
export type BlockReversal = z.output<typeof blockReversalSchema>;
