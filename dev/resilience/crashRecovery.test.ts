import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getLedger, listTrips } from '@/lib/api/generated';
import { openEventStream } from '@/lib/sync/eventStream';
import { prepareDatabase } from '../stack/database';
import { createApiProcess } from './apiProcess';
import { createPostgresCluster } from './postgresCluster';
import { addFriendship, createUser } from './users';
import { DEBT_PER_TRIP_CENTS, sendTrip, startWriteLoad } from './writeLoad';

const OUTAGE_COUNT = 2;
const WRITES_BETWEEN_OUTAGES = 30;
const TIMEOUT_MS = 180_000;

let cluster;
let api;
let receivedEventTypes = [];

/** Records what arrives, which tells a pushed event from the stream's fallback poll. */
class RecordingWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('message', (data) => receivedEventTypes.push(JSON.parse(data).type));
    // Unlike a phone's WebSocket, `ws` throws a connection error that has no listener.
    this.on('error', () => receivedEventTypes.push('error'));
  }
}

const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 60_000 });

async function listTripIds({ client }, cursor) {
  const { data } = await listTrips({ client, query: { cursor, limit: 100 } });
  const laterIds = data.nextCursor ? await listTripIds({ client }, data.nextCursor) : [];
  return [...data.trips.map(({ id }) => id), ...laterIds];
}

beforeAll(async () => {
  vi.stubGlobal('WebSocket', RecordingWebSocket);
  cluster = await createPostgresCluster();
  await cluster.start();
  await prepareDatabase(cluster.databaseUrl);
  api = await createApiProcess(cluster.databaseUrl);
  await api.start();
});

afterAll(async () => {
  await api?.kill();
  await cluster?.destroy();
});

describe.each([
  {
    outage: 'SIGKILL of the API',
    stopService: () => api.kill(),
    startService: () => api.start(),
  },
  {
    outage: 'a PostgreSQL crash',
    stopService: () => cluster.stop('immediate'),
    startService: () => cluster.start(),
  },
  {
    outage: 'a PostgreSQL restart',
    stopService: () => cluster.stop('fast'),
    startService: () => cluster.start(),
  },
])('after $outage under write load', ({ stopService, startService }) => {
  const onChange = vi.fn();
  let driver;
  let rider;
  let load;
  let closeEventStream;

  function waitForMoreItems(items, itemCount) {
    const expectedLength = items.length + itemCount;
    return waitUntil(() => items.length >= expectedLength);
  }

  beforeAll(async () => {
    driver = await createUser(api.url, 'Ace');
    rider = await createUser(api.url, 'Bea');
    await addFriendship(driver, rider);
    receivedEventTypes = [];
    closeEventStream = openEventStream({ apiUrl: api.url, token: rider.token, onChange });
    await waitUntil(() => receivedEventTypes.includes('ready'));

    load = startWriteLoad(driver, rider);
    for (let index = 0; index < OUTAGE_COUNT; index++) {
      await waitForMoreItems(load.acknowledgedIds, WRITES_BETWEEN_OUTAGES);
      await stopService();
      await waitForMoreItems(load.failureStatuses, 10);
      receivedEventTypes = [];
      await startService();
    }
    await load.finish();
  }, TIMEOUT_MS);

  afterAll(() => {
    load?.abort();
    closeEventStream?.();
  });

  test('stores every acknowledged trip, and no other', async () => {
    expect((await listTripIds(rider)).sort()).toEqual(load.acknowledgedIds.toSorted());
  });

  test('counts each trip once in the balance', async () => {
    const { data } = await getLedger({ client: driver.client });

    expect(data.entries[0].balances).toEqual([
      { currency: 'USD', netCents: load.acknowledgedIds.length * DEBT_PER_TRIP_CENTS },
    ]);
  });

  test('answers 503 or nothing during the outage, and never 401', () => {
    expect(load.failureStatuses.filter((status) => status !== null && status !== 503)).toEqual([]);
  });

  test('resumes realtime events without help', async () => {
    await waitUntil(() => receivedEventTypes.includes('ready'));
    receivedEventTypes = [];
    onChange.mockClear();

    const { data: trip } = await sendTrip(driver, rider);
    load.acknowledgedIds.push(trip.id);

    await waitUntil(() => receivedEventTypes.includes('ledger.changed'));
    expect(onChange).toHaveBeenCalled();
  });
});
