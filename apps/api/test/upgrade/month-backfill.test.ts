import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { readStoredMonths, recomputeMonths } from '../months/recomputation';
import { buildTestApp } from '../support/app';
import { createTestDatabase } from '../support/database';
import { readAllPages } from '../support/fixtures';
import { createClient } from '../support/users';

const readFixture = (name: string) =>
  readFileSync(new URL(`v1.0/${name}`, import.meta.url), 'utf8');

const database = await createTestDatabase(readFixture('database.sql'));
const app = await buildTestApp(database.url);
afterAll(async () => {
  await app.close();
  await database.drop();
});

const clients = readFixture('exchanges.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .filter(({ kind }) => kind === 'user')
  .map(({ token }) => createClient(app, token));

test("each account's categories and savings equal a recomputation from its history", async () => {
  const categoryTypes = new Set();
  for (const client of clients) {
    const { status, body: profile } = await client.get('/me');
    // The fixture includes a deleted account.
    if (status === 401) continue;
    const history = await readAllPages(client, '/trips?limit=100', 'trips');
    const trips = history.filter((trip) => trip.status === 'active');
    const storedMonths = await readStoredMonths(app, profile.id);
    expect(storedMonths).toEqual(recomputeMonths({ trips }, profile.id));
    for (const key of Object.keys(storedMonths.categories)) categoryTypes.add(key.split(' ')[2]);
  }
  expect(categoryTypes).toEqual(new Set(['route', 'companions']));
});
