import { parseClaimCode } from '@pitsplit/shared';
import { z } from 'zod';
import {
  createParsedSchema,
  currencySchema,
  defineComponent,
  integerSchema,
  userKindSchema,
  userSummarySchema,
} from './common';

export const claimCodeSchema = defineComponent('ClaimCode', z.object({ code: z.string() }));

export const claimInputSchema = defineComponent(
  'ClaimInput',
  z.object({ code: createParsedSchema(parseClaimCode) }),
);

export const claimResultSchema = defineComponent(
  'ClaimResult',
  z.object({
    guest: userSummarySchema,
    groupId: z.string().nullable().describe('The group to which the guest belonged, if any'),
  }),
);

export const guestBalanceSchema = defineComponent(
  'GuestBalance',
  z.object({
    user: userSummarySchema,
    kind: userKindSchema,
    balances: z.array(
      z.object({
        currency: currencySchema,
        netCents: integerSchema.describe('Positive when the guest is owed'),
      }),
    ),
  }),
);

export type ClaimResult = z.output<typeof claimResultSchema>;
export type GuestBalance = z.output<typeof guestBalanceSchema>;
