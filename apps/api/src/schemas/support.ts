import { z } from 'zod';
import { defineComponent } from './common';

export const supportSchema = defineComponent(
  'Support',
  z.object({ operatorName: z.string().nullable(), supportContact: z.string().nullable() }),
);
