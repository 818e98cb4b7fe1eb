import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

/** Runs each statement on any connection of the pool. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** Runs each statement on the one connection that has the transaction open. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export type Queryable = Database | Transaction;

/** Calls `create` once for each distinct key. */
function memoize<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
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

/** Binds `transaction` to the connection, so that statements prepared on it are reused. */
export async function runInTransaction<Result>(
  db: Database,
  run: (transaction: Transaction) => Promise<Result>,
  mode: 'read write' | 'isolation level repeatable read, read only' = 'read write',
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query(`begin ${mode}`);
    const result = await run(bindConnection(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** A prepared Drizzle query, built once for the pool and once for each connection. */
export function defineQuery<Query>(build: (db: Queryable) => Query): (db: Queryable) => Query {
  return memoize(build);
}

/** A prepared SQL statement, for frequent requests and what the query builder cannot express. */
export function defineStatement<Values extends unknown[], Row extends object = object>(
  name: string,
  text: string,
): (db: Queryable, ...values: Values) => Promise<Row[]> {
  return async (db, ...values) => (await db.$client.query<Row>({ name, text, values })).rows;
}

/**
 * A `defineStatement` call is sent at once, so a transaction's `calls` share a round trip and run
 * in the order written. A failure also fails the later calls, so the earliest error is thrown.
 */
export async function waitForPipeline<Calls extends Promise<unknown>[] | []>(calls: Calls) {
  await Promise.allSettled(calls);
  return Promise.all(calls);
}

/** The row of a statement that always returns exactly one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}
