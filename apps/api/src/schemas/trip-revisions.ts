import { z } from 'zod';
import { defineComponent } from './common';
import { tripSchema } from './trips';

export const tripListSchema = defineComponent('TripList', z.object({ trips: z.array(tripSchema) }));

const tripRevisionSchema = defineComponent(
  'TripRevision',
  z.object({
    kind: z.enum(['edited', 'deleted']),
    createdAt: z.string(),
    before: tripSchema,
    after: tripSchema,
  }),
);

export const tripRevisionListSchema = defineComponent(
  'TripRevisionList',
  z.object({ revisions: z.array(tripRevisionSchema) }),
);

export type TripRevision = z.output<typeof tripRevisionSchema>;
