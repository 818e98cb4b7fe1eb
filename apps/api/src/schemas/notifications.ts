import { NOTIFICATION_TYPES } from '@pitsplit/shared';
import { z } from 'zod';
import { currencySchema, defineComponent, integerSchema, knownUserSchema } from './common';
import { expenseSchema } from './expenses';
import { pageQuerySchema } from './pagination';

export const balanceChangeSchema = defineComponent(
  'BalanceChange',
  z.object({ currency: currencySchema, netCents: integerSchema }),
);

/** `group` and the four subject fields are null unless the caller can still read that record. */
const notificationSchema = defineComponent(
  'Notification',
  z.object({
    id: integerSchema,
    type: defineComponent('NotificationType', z.enum(NOTIFICATION_TYPES)),
    createdAt: z.string(),
    actor: knownUserSchema,
    changes: z.array(balanceChangeSchema),
    group: z.object({ id: z.string(), name: z.string() }).nullable(),
    trip: z.object({ id: z.string(), creatorId: z.string(), tripAt: z.string() }).nullable(),
    expense: z
      .object({
        id: z.string(),
        creatorId: z.string(),
        kind: expenseSchema.shape.kind,
        title: z.string(),
        spentAt: z.string(),
      })
      .nullable(),
    settlement: z
      .object({
        id: z.string(),
        fromUser: knownUserSchema,
        toUser: knownUserSchema,
        amountCents: integerSchema,
        currency: currencySchema,
      })
      .nullable(),
    user: knownUserSchema.nullable(),
  }),
);

export const notificationPageSchema = defineComponent(
  'NotificationPage',
  z.object({
    items: z.array(notificationSchema),
    unreadCount: integerSchema,
    /** An item is unread when its `id` is greater. */
    readId: integerSchema,
    nextCursor: z.string().nullable(),
  }),
);

export const notificationQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
});

export const readPositionSchema = defineComponent(
  'ReadPosition',
  z.object({ readId: z.int().min(0) }),
);

export type Notification = z.output<typeof notificationSchema>;
export type NotificationPage = z.output<typeof notificationPageSchema>;
export type NotificationQuery = z.output<typeof notificationQuerySchema>;
