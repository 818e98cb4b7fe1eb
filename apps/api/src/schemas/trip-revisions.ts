import { z } from 'zod';
import { defineComponent } from './common';
import { pageQuerySchema } from './pagination';
import { tripSchema } from './trips';

export const changedTripListSchema = defineComponent(
  'ChangedTripList',
  z.object({ trips: z.array(tripSchema) }),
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

export type TripRevisionQuery = z.output<typeof tripRevisionQuerySchema>;
export type TripRevisionPage = z.output<typeof tripRevisionPageSchema>;
