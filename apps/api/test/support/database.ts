import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { migrateDatabase } from '../../src/db/migrate';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/pitsplit';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement on the server's maintenance database. */
export async function runAdminStatement(text: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** A migrated, uniquely named database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `pitsplit_test_${randomUUID().replaceAll('-', '')}`;
  const url = getDatabaseUrl(name);
  await runAdminStatement(`create database ${name}`);
  await migrateDatabase(url, MIGRATIONS_DIRECTORY);
  return { url, drop: () => runAdminStatement(`drop database ${name} with (force)`) };
}

export async function queryRows(app, text: string, values = []) {
  return (await app.db.$client.query(text, values)).rows;
}

/** Every row of every table as text, to compare before and after a request or to search. */
export async function dumpDatabase(app) {
  const tables = await queryRows(
    app,
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'code_attempts'",
  );
  const selects = tables.map(
    ({ tablename }) => `select '${tablename}' || t::text from ${tablename} t`,
  );
  const rows = await queryRows(
    app,
    `select * from (${selects.join(' union all ')}) d (line) order by 1`,
  );
  return rows.map(({ line }) => line).join('\n');
}
