import { FUEL_SOURCES, LIMITS, parseJoinCode } from '@pitsplit/shared';
import { z } from 'zod';
import {
  createNameSchema,
  createParsedSchema,
  currencySchema,
  defineComponent,
  idSchema,
  integerSchema,
  userKindSchema,
  userSummarySchema,
} from './common';
import { expenseSchema } from './expenses';
import { settlementSchema } from './settlements';
import { tripSchema } from './trips';
import { vehicleSnapshotSchema } from './vehicles';

const fuelSourceSchema = defineComponent('FuelSource', z.enum(FUEL_SOURCES));

const groupSettingsSchema = z.object({
  name: createNameSchema(LIMITS.groupNameLength),
  currency: currencySchema,
  fuelSource: fuelSourceSchema,
});

export const groupInputSchema = defineComponent(
  'GroupInput',
  z.object({
    id: idSchema,
    ...groupSettingsSchema.shape,
    memberIds: z
      .array(idSchema)
      .max(LIMITS.groupMembers)
      .default([])
      .describe('Friends of the caller'),
  }),
);

export const groupUpdateSchema = defineComponent('GroupUpdate', groupSettingsSchema.partial());

export const joinInputSchema = defineComponent(
  'JoinInput',
  z.object({
    code: createParsedSchema(parseJoinCode),
    guestId: idSchema.nullable().default(null).describe('A guest of the group, to claim'),
  }),
);

export const memberInputSchema = defineComponent('MemberInput', z.object({ userId: idSchema }));

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

const groupMemberSchema = defineComponent(
  'GroupMember',
  z.object({
    user: userSummarySchema,
    kind: userKindSchema,
    isFormer: z.boolean().describe('A former member is listed only while their net is not 0'),
    sourceGuestId: z.string().nullable(),
    paymentDetails: z.string().nullable(),
    paidCents: integerSchema,
    shareCents: integerSchema,
    sentCents: integerSchema,
    receivedCents: integerSchema,
    netCents: integerSchema.describe('Positive when the member is owed'),
    driverTripCount: integerSchema,
  }),
);

export const groupSchema = defineComponent(
  'Group',
  z.object({
    id: z.string(),
    name: z.string(),
    currency: currencySchema,
    fuelSource: fuelSourceSchema,
    joinCode: z.string(),
    ownerId: z.string(),
    isArchived: z.boolean(),
    createdAt: z.string(),
    changeSequence: integerSchema,
    totalCents: integerSchema,
    tripCount: integerSchema,
    totalKm: z.number(),
    firstEntryAt: z
      .string()
      .nullable()
      .describe('Of the active trips and expenses, with its offset'),
    lastEntryAt: z.string().nullable(),
    netCents: integerSchema.describe("The caller's net"),
    members: z.array(groupMemberSchema),
  }),
);

const groupDriverSchema = defineComponent(
  'GroupDriver',
  z.object({
    userId: z.string(),
    vehicleOwnerId: z.string(),
    vehicleSnapshot: vehicleSnapshotSchema,
    price: z.number().nullable(),
    currency: currencySchema,
    tripAt: z.string(),
  }),
);

const groupRateSchema = defineComponent(
  'GroupRate',
  z.object({
    currency: currencySchema,
    totalCents: integerSchema,
    convertedTotalCents: integerSchema,
    at: z.string(),
  }),
);

export const groupDetailSchema = defineComponent(
  'GroupDetail',
  z.object({
    ...groupSchema.shape,
    suggestedPayments: z.array(
      z.object({ fromUser: z.string(), toUser: z.string(), amountCents: integerSchema }),
    ),
    drivers: z.array(groupDriverSchema).describe('The last trip that each member drove'),
    rates: z.array(groupRateSchema).describe('The last entry in each other currency'),
  }),
);

const groupEntrySchema = defineComponent(
  'GroupEntry',
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('trip'), trip: tripSchema }),
    z.object({ type: z.literal('expense'), expense: expenseSchema }),
    z.object({ type: z.literal('settlement'), settlement: settlementSchema }),
  ]),
);

export const groupEntryPageSchema = defineComponent(
  'GroupEntryPage',
  z.object({ items: z.array(groupEntrySchema), nextCursor: z.string().nullable() }),
);

export type GroupEntry = z.output<typeof groupEntrySchema>;
export type GroupEntryPage = z.output<typeof groupEntryPageSchema>;
export type GroupInput = z.output<typeof groupInputSchema>;
export type GroupUpdate = z.output<typeof groupUpdateSchema>;
export type JoinInput = z.output<typeof joinInputSchema>;
export type Group = z.output<typeof groupSchema>;
export type GroupDetail = z.output<typeof groupDetailSchema>;
