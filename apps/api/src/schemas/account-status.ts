import { z } from 'zod';
import { defineComponent, idSchema } from './common';

export const accountStatusQuerySchema = z.object({ userId: idSchema });

export const accountStatusSchema = defineComponent(
  'AccountStatus',
  z.object({ isDeleted: z.boolean() }),
);
