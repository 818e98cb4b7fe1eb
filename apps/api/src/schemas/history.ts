import type { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { tripQuerySchema } from './trips';

const { userId, role, q } = tripQuerySchema.shape;

export const historyQuerySchema = tripQuerySchema.extend({
  userId: userId.describe('Only entries that also name this user'),
  role: role.describe('Only trips, on which the caller had this role'),
  q: q.describe('Only trips and expenses, which contain every word'),
  groupId: idSchema.optional(),
  from: instantSchema.optional().describe('Earliest tripAt, spentAt or paidAt, inclusive'),
  to: instantSchema.optional().describe('Latest tripAt, spentAt or paidAt, inclusive'),
});

export type HistoryQuery = z.output<typeof historyQuerySchema>;
