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

async function runScript(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** Runs a statement on the server's maintenance database. */
export function runAdminStatement(text: string) {
  return runScript(getDatabaseUrl('postgres'), text);
}

/** A uniquely named database on the server at DATABASE_URL: `dumpSql`, if given, then migrated. */
export async function createTestDatabase(dumpSql?: string) {
  const name = `pitsplit_test_${randomUUID().replaceAll('-', '')}`;
  const url = getDatabaseUrl(name);
  await runAdminStatement(`create database ${name}`);
  if (dumpSql) await runScript(url, dumpSql);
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
