import { LIMITS } from '@pitsplit/shared';
import { CURSOR_SEPARATOR, DEFAULT_PAGE_SIZE, type Cursor } from '@pitsplit/shared/server';
import { z } from 'zod';
import { idSchema, instantSchema } from './common';

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([instant, id]): Cursor => ({ instant: new Date(instant), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;
