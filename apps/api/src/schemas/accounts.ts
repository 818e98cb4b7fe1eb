import { LIMITS, parseInviteCode, parseRecoveryCode } from '@pitsplit/shared';
import { z } from 'zod';
import {
  createParsedSchema,
  createTextSchema,
  currencySchema,
  defineComponent,
  displayNameSchema,
  distanceUnitSchema,
  idSchema,
  userSummarySchema,
} from './common';

export const healthSchema = defineComponent('Health', z.object({ status: z.literal('ok') }));

export const sessionSchema = defineComponent('Session', z.object({ token: z.string() }));

export const recoveryInputSchema = defineComponent(
  'RecoveryInput',
  z.object({ recoveryCode: createParsedSchema(parseRecoveryCode) }),
);

export const recoveryCodeSchema = defineComponent(
  'RecoveryCode',
  z.object({ recoveryCode: z.string() }),
);

export const profileSchema = defineComponent(
  'Profile',
  z.object({
    id: z.string(),
    displayName: z.string().nullable(),
    inviteCode: z.string().nullable(),
    distanceUnit: distanceUnitSchema,
    currency: currencySchema,
    paymentDetails: z.string().nullable(),
    hasRecoveryCode: z.boolean(),
    createdAt: z.string(),
  }),
);

export const profileInputSchema = defineComponent(
  'ProfileInput',
  z.object({
    displayName: displayNameSchema.optional(),
    distanceUnit: distanceUnitSchema.optional(),
    currency: currencySchema.optional(),
    /** Null or an empty text removes them. */
    paymentDetails: createTextSchema(LIMITS.paymentDetailsLength)
      .transform((text) => text || null)
      .nullable()
      .optional(),
  }),
);

export const friendInputSchema = defineComponent(
  'FriendInput',
  z.object({ code: createParsedSchema(parseInviteCode) }),
);

export const addedFriendSchema = defineComponent(
  'AddedFriend',
  z.object({ user: userSummarySchema }),
);

export const guestInputSchema = defineComponent(
  'GuestInput',
  z
    .object({
      id: idSchema,
      displayName: displayNameSchema,
      requireUniqueName: z.boolean().default(false),
      groupId: idSchema.nullable().default(null),
      sourceGuestId: idSchema
        .nullable()
        .default(null)
        .describe("With groupId: the caller's own guest who is the same person"),
    })
    .refine(
      ({ groupId, sourceGuestId }) => sourceGuestId === null || groupId !== null,
      'sourceGuestId requires groupId',
    ),
);

export const guestNameInputSchema = defineComponent(
  'GuestNameInput',
  z.object({ displayName: displayNameSchema }),
);

export type Profile = z.output<typeof profileSchema>;
export type ProfileInput = z.output<typeof profileInputSchema>;
export type GuestInput = z.output<typeof guestInputSchema>;
