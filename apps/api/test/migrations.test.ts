import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import journal from '../migrations/meta/_journal.json';
import { migrateDatabase } from '../src/db/migrate';
import { buildTestApp } from './support/app';
import { createTestDatabase, queryRows } from './support/database';
import { createClient, expectRefusal, expectSuccess } from './support/users';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

async function buildMigratedApp() {
  const database = await createTestDatabase();
  const app = await buildTestApp(database.url);
  onTestFinished(async () => {
    await app.close();
    await database.drop();
  });
  return app;
}

async function buildUnmigratedApp() {
  const app = await buildMigratedApp();
  await queryRows(app, 'drop schema public, drizzle cascade; create schema public');
  return app;
}

const getHealth = (app) => createClient(app).get('/health');

describe('/health', () => {
  test('is 503 on an empty database', async () => {
    expectRefusal(await getHealth(await buildUnmigratedApp()), 503, 'database_unavailable');
  });

  test('is 503 while the newest migration is pending', async () => {
    const app = await buildMigratedApp();
    await queryRows(app, `delete from ${MIGRATIONS_TABLE} where created_at = $1`, [
      journal.entries.at(-1).when,
    ]);
    expectRefusal(await getHealth(app), 503, 'database_unavailable');
  });

  test("is 200 after a later release's migration", async () => {
    const app = await buildMigratedApp();
    await queryRows(app, `insert into ${MIGRATIONS_TABLE} (hash, created_at) values ('', $1)`, [
      journal.entries.at(-1).when + 1,
    ]);
    expectSuccess(await getHealth(app));
  });
});

test('simultaneous runs apply each migration once', async () => {
  const app = await buildUnmigratedApp();
  await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(app.config.databaseUrl, MIGRATIONS_DIRECTORY)),
  );
  expect(await queryRows(app, `select id from ${MIGRATIONS_TABLE}`)).toHaveLength(
    journal.entries.length,
  );
});
