import { z } from 'zod';
import type { ListSchemaFactory } from '@/lib/sync/documents';
import { currencySchema, knownUserSchema } from '@/lib/sync/records';

// These schemas are a stored format, as those of records.ts are.

const categorySchema = z.object({
  type: z.enum(['group', 'route', 'companions', 'other']).catch('other'),
  id: z.string().nullable(),
  name: z.string().nullable(),
  companions: z.array(knownUserSchema),
  tripCount: z.number(),
  expenseCount: z.number(),
  shareCents: z.number(),
});

const amountSchema = z.object({
  currency: currencySchema,
  shareCents: z.number(),
  savedCents: z.number(),
  /** Null for an older month, whose categories take a request of their own. */
  categories: z.array(categorySchema).nullable(),
});

export function createMonthSchema(listOf: ListSchemaFactory) {
  return z.object({
    /** YYYY-MM */
    month: z.string(),
    tripCount: z.number(),
    driverTripCount: z.number(),
    totalKm: z.number(),
    amounts: listOf(amountSchema),
  });
}

export type MonthFigures = z.output<ReturnType<typeof createMonthSchema>>;
export type MonthCategory = z.output<typeof categorySchema>;
