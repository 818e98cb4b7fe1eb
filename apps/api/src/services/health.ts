import { sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import { ApiError } from '../errors';

export async function checkDatabase(db: Database): Promise<void> {
  try {
    await db.execute(sql`select 1`);
  } catch (cause) {
    throw new ApiError('database_unavailable', 'The database does not answer', { cause });
  }
}
