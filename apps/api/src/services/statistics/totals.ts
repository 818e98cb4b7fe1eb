import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The sum as a number, and 0 over no rows. */
export function sumOrZero(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}
