import { z } from 'zod';
import {
  currencySchema,
  defineComponent,
  idSchema,
  instantSchema,
  integerSchema,
  knownUserSchema,
} from './common';

export const settlementInputSchema = defineComponent(
  'SettlementInput',
  z
    .object({
      id: idSchema,
      groupId: idSchema.nullable().default(null),
      fromUser: idSchema,
      toUser: idSchema,
      amountCents: z.int().min(1),
      currency: currencySchema,
      lastSettlementId: idSchema.nullable().default(null),
      ledgerSequence: z
        .int()
        .min(0)
        .optional()
        .describe('The changeSequence of the ledger that the user saw'),
      paidAt: instantSchema.optional().describe('Defaults to now, and is capped at now'),
      allowOverpayment: z.boolean().default(false),
    })
    .refine(({ fromUser, toUser }) => fromUser !== toUser, 'fromUser and toUser must differ'),
);

export const settlementSchema = defineComponent(
  'Settlement',
  z.object({
    id: z.string(),
    groupId: z.string().nullable(),
    fromUser: z.string(),
    toUser: z.string(),
    amountCents: integerSchema,
    overpaidCents: integerSchema.describe("The part that exceeded the pair's debt. 0 in a group"),
    currency: currencySchema,
    paidAt: z.string(),
    createdBy: z.string(),
    createdAt: z.string(),
    voidedAt: z.string().nullable(),
    voidedBy: z.string().nullable(),
    changeSequence: integerSchema,
    users: z.array(knownUserSchema).describe('The parties, the recorder and the voider'),
  }),
);

export type SettlementInput = z.output<typeof settlementInputSchema>;
export type Settlement = z.output<typeof settlementSchema>;
