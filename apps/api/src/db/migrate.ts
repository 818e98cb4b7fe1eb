import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** Any constant that no other advisory lock on this database uses. */
const MIGRATION_LOCK_KEY = 1;

/** Applies the pending migrations. Simultaneous calls run one after another. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  // The lock belongs to one connection, and ends with it.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const db = drizzle({ client });
    await db.select({ isLocked: sql`true` }).from(sql`pg_advisory_lock(${MIGRATION_LOCK_KEY})`);
    await migrate(db, { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
