import { afterAll } from 'vitest';
import { buildApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { createTestDatabase } from './database';

/** Builds the app on the database at `databaseUrl`. The caller closes it. */
export async function buildTestApp(databaseUrl: string, environment = {}, logStream?) {
  const defaults = {
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'silent',
    RATE_LIMIT_MULTIPLIER: '1000',
  };
  const app = await buildApp(loadConfig({ ...defaults, ...environment }), logStream);
  await app.ready();
  return app;
}

/** The app on a database of its own, until the file's tests end. Await it at the top level. */
export async function useTestApp(environment = {}, logStream?) {
  const database = await createTestDatabase();
  const app = await buildTestApp(database.url, environment, logStream);
  afterAll(async () => {
    await app.close();
    await database.drop();
  });
  return app;
}
