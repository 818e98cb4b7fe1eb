import { gte } from 'drizzle-orm';
import { bigint, pgSchema } from 'drizzle-orm/pg-core';
import journal from '../../migrations/meta/_journal.json';
import type { Database } from '../db/client';
import { isUndefinedTable } from '../db/errors';
import { ApiError } from '../errors';

/** The migrator's own table, where `createdAt` is the journal's `when`. */
const appliedMigrations = pgSchema('drizzle').table('__drizzle_migrations', {
  createdAt: bigint({ mode: 'number' }),
});

const NEWEST_MIGRATION_MS = Math.max(...journal.entries.map(({ when }) => when));

async function isMigrated(db: Database): Promise<boolean> {
  try {
    const isCurrent = gte(appliedMigrations.createdAt, NEWEST_MIGRATION_MS);
    return (await db.$count(appliedMigrations, isCurrent)) > 0;
  } catch (error) {
    if (isUndefinedTable(error)) return false;
    throw error;
  }
}

/** Throws unless the database answers and has every migration of this build. */
export async function checkDatabase(db: Database): Promise<void> {
  if (!(await isMigrated(db))) {
    throw new ApiError('database_unavailable', 'The database has pending migrations');
  }
}
