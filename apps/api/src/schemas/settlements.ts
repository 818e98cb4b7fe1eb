import { z } from 'zod';
import { currencySchema, defineComponent, idSchema, integerSchema } from './common';

export const settlementInputSchema = defineComponent(
  'SettlementInput',
  z
    .object({
      id: idSchema,
      fromUser: idSchema,
      toUser: idSchema,
      amountCents: z.int().min(1),
      currency: currencySchema,
      lastSettlementId: idSchema.nullable().default(null),
    })
    .refine(({ fromUser, toUser }) => fromUser !== toUser, 'fromUser and toUser must differ'),
);

export const settlementSchema = defineComponent(
  'Settlement',
  z.object({
    id: z.string(),
    fromUser: z.string(),
    toUser: z.string(),
    amountCents: integerSchema,
    currency: currencySchema,
    createdBy: z.string(),
    createdAt: z.string(),
    voidedAt: z.string().nullable(),
    voidedBy: z.string().nullable(),
  }),
);

export type SettlementInput = z.output<typeof settlementInputSchema>;
export type Settlement = z.output<typeof settlementSchema>;
