import { BADGE_KEYS } from '@pitsplit/shared';
import { z } from 'zod';
import {
  currencySchema,
  defineComponent,
  integerSchema,
  knownUserSchema,
  userSummarySchema,
} from './common';

export const monthQuerySchema = z.object({
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')
    .optional(),
});

const leaderboardEntrySchema = defineComponent(
  'LeaderboardEntry',
  z.object({
    user: userSummarySchema,
    totalKm: z.number(),
    driverKm: z.number(),
    tripCount: integerSchema,
    driverTripCount: integerSchema,
    spendCents: integerSchema,
  }),
);

export const leaderboardSchema = defineComponent(
  'Leaderboard',
  z.object({ currency: currencySchema, entries: z.array(leaderboardEntrySchema) }),
);

const monthCategorySchema = defineComponent(
  'MonthCategory',
  z.object({
    /** `other` sums the categories that are too small to list. */
    type: z.enum(['group', 'route', 'companions', 'other']),
    /** Of the group or the saved route. */
    id: z.string().nullable(),
    /** Null also for a group of which the caller is no longer a member. */
    name: z.string().nullable(),
    companions: z.array(knownUserSchema),
    tripCount: integerSchema,
    expenseCount: integerSchema,
    shareCents: integerSchema,
  }),
);

const monthAmountSchema = defineComponent(
  'MonthAmount',
  z.object({
    currency: currencySchema,
    shareCents: integerSchema,
    savedCents: integerSchema,
    /** Largest first. Null for all but the newest months of a reply. */
    categories: z.array(monthCategorySchema).nullable(),
  }),
);

const monthSchema = defineComponent(
  'Month',
  z.object({
    month: z.string(),
    tripCount: integerSchema,
    driverTripCount: integerSchema,
    totalKm: z.number(),
    amounts: z.array(monthAmountSchema),
  }),
);

export const monthListSchema = defineComponent(
  'MonthList',
  z.object({ months: z.array(monthSchema) }),
);

const badgeKeySchema = defineComponent('BadgeKey', z.enum(BADGE_KEYS));

const badgeSchema = defineComponent(
  'Badge',
  z.object({
    badgeKey: badgeKeySchema,
    earnedAt: z.string().nullable(),
    progress: z.number(),
    isCelebrated: z.boolean(),
  }),
);

export const badgeListSchema = defineComponent(
  'BadgeList',
  z.object({ badges: z.array(badgeSchema) }),
);

export const celebrationInputSchema = defineComponent(
  'CelebrationInput',
  z.object({ badgeKeys: z.array(badgeKeySchema).max(BADGE_KEYS.length) }),
);

export type Leaderboard = z.output<typeof leaderboardSchema>;
export type Month = z.output<typeof monthSchema>;
export type MonthCategory = z.output<typeof monthCategorySchema>;
export type Badge = z.output<typeof badgeSchema>;
