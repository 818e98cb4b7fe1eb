import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Holds the user's row lock on a connection outside the app's pool, until `release` is called. */
export async function lockUserRow(app, userId: string) {
  const client = new pg.Client(app.config.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [userId]);

  async function countWaiters() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }
  return {
    countWaiters,
    waitForWaiters: (count: number) =>
      expect.poll(countWaiters, { timeout: 5000 }).toBeGreaterThanOrEqual(count),
    release: () => client.query('commit'),
  };
}
