import { afterAll, onTestFinished } from 'vitest';
import { buildTestApp } from './app';
import { createTestDatabase } from './database';
import { createUser } from './users';

// Vitest evaluates this module once per test file.
const database = await createTestDatabase();
afterAll(() => database.drop());

/** Builds an app for the current test, with an empty route cache, and creates a user on it. */
export async function createGeoClient(environment: Record<string, string>) {
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  const app = await buildTestApp(database.url, { LOG_LEVEL: 'trace', ...environment }, logStream);
  onTestFinished(() => app.close());
  const user = await createUser(app);

  return {
    app,
    get: (url: string, headers = {}) => user.sendRequest('GET', url, undefined, headers),
    getLog: () => logLines.join(''),
  };
}
