import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DATABASE_LIMITS } from '../limits';
import type { Database } from './client';
import { CONNECTION_OPTIONS } from './connection';

export function createDatabase(databaseUrl: string, onError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: DATABASE_LIMITS.poolSize,
    idleTimeoutMillis: DATABASE_LIMITS.idleTimeoutMs,
  });
  // An 'error' event without a listener ends the process. The pool listens on idle clients only.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
