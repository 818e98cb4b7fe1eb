import { z } from 'zod';
import { currencySchema, defineComponent, integerSchema } from './common';
import { pageQuerySchema } from './pagination';
import { tripSchema } from './trips';

const tripFiguresSchema = defineComponent(
  'TripFigures',
  z.object({
    currency: currencySchema,
    shareCents: integerSchema,
    paidCents: integerSchema,
    debts: z
      .array(z.object({ debtorId: z.string(), creditorId: z.string(), amountCents: integerSchema }))
      .describe('The debts in which the caller is the debtor or the creditor'),
  }),
);

const tripEditSchema = defineComponent(
  'TripEdit',
  z.object({
    changedAt: z.string(),
    before: tripFiguresSchema
      .nullable()
      .describe("The caller's figures before the edit. Null if the edit added the caller"),
  }),
);

const changedTripSchema = defineComponent(
  'ChangedTrip',
  tripSchema.extend({
    edits: z
      .array(tripEditSchema)
      .describe('The latest edits since the caller was added, newest first. Empty unless active'),
  }),
);

export const changedTripListSchema = defineComponent(
  'ChangedTripList',
  z.object({ trips: z.array(changedTripSchema) }),
);

export const tripRevisionQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
});

const tripRevisionSchema = defineComponent(
  'TripRevision',
  z.object({
    kind: z.enum(['edited', 'deleted']),
    createdAt: z.string(),
    before: tripSchema,
    after: tripSchema,
  }),
);

export const tripRevisionPageSchema = defineComponent(
  'TripRevisionPage',
  z.object({
    revisions: z.array(tripRevisionSchema),
    additions: z
      .array(z.object({ createdAt: z.string() }))
      .describe('The edits on this page that added the caller, who may not read what they changed'),
    nextCursor: z.string().nullable(),
  }),
);

export type TripEdit = z.output<typeof tripEditSchema>;
export type ChangedTrip = z.output<typeof changedTripSchema>;
export type TripRevisionQuery = z.output<typeof tripRevisionQuerySchema>;
export type TripRevisionPage = z.output<typeof tripRevisionPageSchema>;
