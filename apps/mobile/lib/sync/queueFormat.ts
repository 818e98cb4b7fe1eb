import { z } from 'zod';
import { pendingWriteSchema } from './pendingWrite';
import type { StoredFormat } from './storedFormat';

const storedWriteSchema = z.object({
  write: pendingWriteSchema,
  /** The writes that the same change removes. Their keys outlive it if the app is killed midway. */
  removedWriteIds: z.array(z.string()).optional(),
});

const unsentPaymentSchema = z.looseObject({
  write: z.looseObject({
    kind: z.literal('settlement.create'),
    status: z.literal('queued'),
    createdAt: z.string(),
    payload: z.looseObject({}),
  }),
});

/** Version 2 sends a payment with the time at which it was made. */
function migrateFromVersion1(stored: object): object {
  const { data } = unsentPaymentSchema.safeParse(stored);
  if (!data) return stored;
  const { write } = data;
  return { ...data, write: { ...write, payload: { ...write.payload, paidAt: write.createdAt } } };
}

/** The format of one key of the queue. */
export const QUEUE_FORMAT: StoredFormat<z.output<typeof storedWriteSchema>> = {
  schema: storedWriteSchema,
  migrations: [migrateFromVersion1],
};
