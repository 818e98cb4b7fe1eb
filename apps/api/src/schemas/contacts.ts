import { z } from 'zod';
import { defineComponent, userSummarySchema } from './common';

export const contactListSchema = defineComponent(
  'ContactList',
  z.object({ contacts: z.array(userSummarySchema) }),
);
