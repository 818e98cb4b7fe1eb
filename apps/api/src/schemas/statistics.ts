import { BADGE_KEYS } from '@pitsplit/shared';
import { z } from 'zod';
import { currencySchema, defineComponent, integerSchema, userSummarySchema } from './common';

export const leaderboardQuerySchema = z.object({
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
export type Badge = z.output<typeof badgeSchema>;
