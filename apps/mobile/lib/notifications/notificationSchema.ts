import { NOTIFICATION_TYPES } from '@pitsplit/shared';
import { z } from 'zod';
import type { ListSchemaFactory } from '@/lib/sync/documents';
import { currencySchema, expenseSchema, knownUserSchema } from '@/lib/sync/records';

// A stored format, as in lib/sync/records.ts. A value that only a newer release knows becomes
// null, so that its item still shows who did something, and when.

const toLenient = <Value>(schema: z.ZodType<Value>) => schema.nullable().catch(null);

const entrySchema = z.object({ id: z.string(), creatorId: z.string() });

const notificationSchema = z.object({
  id: z.number(),
  createdAt: z.string(),
  actor: knownUserSchema,
  type: toLenient(z.enum(NOTIFICATION_TYPES)),
  changes: toLenient(z.array(z.object({ currency: currencySchema, netCents: z.number() }))),
  group: toLenient(z.object({ id: z.string(), name: z.string() })),
  trip: toLenient(entrySchema.extend({ tripAt: z.string() })),
  expense: toLenient(
    entrySchema.extend({ kind: expenseSchema.shape.kind, title: z.string(), spentAt: z.string() }),
  ),
  settlement: toLenient(
    z.object({
      id: z.string(),
      fromUser: knownUserSchema,
      toUser: knownUserSchema,
      amountCents: z.number(),
      currency: currencySchema,
    }),
  ),
  user: toLenient(knownUserSchema),
});

export function createNotificationPageSchema(listOf: ListSchemaFactory) {
  return z.object({
    items: listOf(notificationSchema),
    unreadCount: z.number(),
    readId: z.number(),
    nextCursor: z.string().nullable(),
  });
}

export type StoredNotification = z.output<typeof notificationSchema>;
