import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';

/** Runs each statement on any connection of the pool. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** Runs each statement on the one connection that has the transaction open. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export type Queryable = Database | Transaction;

/** Calls `create` once for each distinct key. */
export function memoize<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}

const bindConnection = memoize((client: pg.PoolClient): Transaction =>
  drizzle({ client, casing: 'snake_case' }),
);

/**
 * Drizzle's `transaction`, on a connection that is checked out here. Called on the pool, it would
 * rebuild each prepared query for every transaction, and leak the connection when BEGIN fails.
 */
export async function runInTransaction<Result>(
  db: Database,
  run: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();
  const connection = bindConnection(client);
  try {
    return await connection.transaction(() => run(connection), config);
  } finally {
    client.release();
  }
}

/** A prepared Drizzle query, built once for the pool and once for each connection. */
export function defineQuery<Query>(build: (db: Queryable) => Query): (db: Queryable) => Query {
  return memoize(build);
}

/** The row of a statement that always returns exactly one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}
