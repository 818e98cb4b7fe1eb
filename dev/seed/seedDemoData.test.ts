import { FUEL_TYPES } from '@pitsplit/shared';
import { beforeAll, expect, inject, test } from 'vitest';
import { createApiClient } from '@/lib/api/createApiClient';
import * as api from '@/lib/api/generated';
import { findFreePort } from '../resilience/findFreePort';
import { getLoopbackUrl } from '../stack/settings';
import { describeSeedFailure } from './describeSeedFailure';
import { seedDemoData } from './seedDemoData';

const apiUrl = inject('apiUrl');
let demoData;

function createClient({ token }) {
  return createApiClient({ apiUrl, token });
}

beforeAll(async () => {
  demoData = await seedDemoData(apiUrl);
});

test('a printed recovery code signs in as its user', async () => {
  const body = { recoveryCode: demoData.logins.ace.recoveryCode };
  const { data: session } = await api.recoverAccount({ client: createClient({}), body });
  expect((await api.getProfile({ client: createClient(session) })).data.displayName).toBe('Ace');
});

test('the ledger has two currencies', async () => {
  const { entries } = (await api.getLedger({ client: createClient(demoData.logins.ace) })).data;
  const currencies = entries.flatMap(({ balances }) => balances.map(({ currency }) => currency));
  expect(new Set(currencies)).toEqual(new Set(['EUR', 'USD']));
});

test('the ledger has a guest', async () => {
  const { entries } = (await api.getLedger({ client: createClient(demoData.logins.ace) })).data;
  expect(entries.filter(({ isOwnGuest }) => isOwnGuest)).toHaveLength(1);
});

test('the users have a vehicle of each fuel type', async () => {
  const replies = await Promise.all(
    Object.values(demoData.logins).map((login) =>
      api.listVehicles({ client: createClient(login) }),
    ),
  );
  const fuelTypes = replies.flatMap(({ data }) => data.vehicles.map(({ fuelType }) => fuelType));
  expect(new Set(fuelTypes)).toEqual(new Set(FUEL_TYPES));
});

test('the ledger has a road trip and a carpool, each with open nets', async () => {
  const { groups } = (await api.getLedger({ client: createClient(demoData.logins.ace) })).data;
  const openGroups = groups.filter(({ members }) => members.some(({ netCents }) => netCents !== 0));
  expect(openGroups.map(({ fuelSource }) => fuelSource).sort()).toEqual(['distance', 'receipts']);
});

test('every route has a polyline from the geo server', () => {
  expect(demoData.hasPolylines).toBe(true);
});

test('a second run leaves the first users unchanged', async () => {
  const client = createClient(demoData.logins.ace);
  const { data: ledgerBefore } = await api.getLedger({ client });
  await seedDemoData(apiUrl);
  expect((await api.getLedger({ client })).data).toEqual(ledgerBefore);
});

test('an API that is not running is reported in one line with the fix', async () => {
  const closedUrl = getLoopbackUrl(await findFreePort());
  const message = await seedDemoData(closedUrl).catch((error) =>
    describeSeedFailure(closedUrl, error),
  );
  expect(message).toMatch(/^The API does not answer at .*npm run dev.*$/);
});
