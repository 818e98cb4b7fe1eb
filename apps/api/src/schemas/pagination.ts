import { LIMITS } from '@pitsplit/shared';
import { z } from 'zod';
import { idSchema, instantSchema } from './common';

const DEFAULT_PAGE_SIZE = 20;
const CURSOR_SEPARATOR = '_';

/** The sort key of the last item of a page. */
export interface Cursor {
  instant: Date;
  id: string;
}

export function encodeCursor({ instant, id }: Cursor): string {
  return [instant.toISOString(), id].join(CURSOR_SEPARATOR);
}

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
