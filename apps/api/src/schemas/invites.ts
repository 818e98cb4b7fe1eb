import { parseAnyInviteCode } from '@pitsplit/shared';
import { z } from 'zod';
import { guestBalanceSchema } from './claims';
import { createParsedSchema, defineComponent, integerSchema, userSummarySchema } from './common';
import { groupSchema } from './groups';

export const inviteInputSchema = defineComponent(
  'InviteInput',
  z.object({ code: createParsedSchema(parseAnyInviteCode) }),
);

const invitedGroupSchema = groupSchema.pick({ id: true, name: true, currency: true });

const netCentsSchema = integerSchema.describe('Positive when the guest is owed');

const friendInviteSchema = defineComponent(
  'FriendInvite',
  z.object({ type: z.literal('friend'), inviter: userSummarySchema, isFriend: z.boolean() }),
);

const groupInviteSchema = defineComponent(
  'GroupInvite',
  z.object({
    type: z.literal('group'),
    inviter: userSummarySchema.describe("The group's owner"),
    group: invitedGroupSchema.extend({
      fuelSource: groupSchema.shape.fuelSource,
      memberCount: integerSchema,
    }),
    isMember: z.boolean(),
    guests: z.array(z.object({ user: userSummarySchema, netCents: netCentsSchema })),
  }),
);

const claimInviteSchema = defineComponent(
  'ClaimInvite',
  z.object({
    type: z.literal('claim'),
    inviter: userSummarySchema,
    guest: userSummarySchema,
    isGroupGuest: z.boolean(),
    guestBalances: z
      .array(guestBalanceSchema)
      .describe('The open balances that would pass to the caller'),
    groups: z
      .array(invitedGroupSchema.extend({ netCents: netCentsSchema }))
      .describe('The groups in which the caller would replace the guest'),
  }),
);

export const invitePreviewSchema = defineComponent(
  'InvitePreview',
  z.discriminatedUnion('type', [friendInviteSchema, groupInviteSchema, claimInviteSchema]),
);

export type InvitePreview = z.output<typeof invitePreviewSchema>;
