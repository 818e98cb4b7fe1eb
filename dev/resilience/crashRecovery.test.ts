import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getLedger } from '@/lib/api/generated';
import { openEventStream } from '@/lib/sync/eventStream';
import { startStack } from './stack';
import { createFriendPair } from './users';
import {
  buildTripInput,
  DEBT_PER_TRIP_CENTS,
  listTripIds,
  sendTrip,
  startWriteLoad,
} from './writeLoad';

const OUTAGE_COUNT = 2;
const WRITES_BETWEEN_OUTAGES = 30;
const TIMEOUT_MS = 180_000;

let cluster;
let api;
let destroyStack;
let receivedEventTypes = [];

/** Records what arrives, which distinguishes a pushed event from the stream's fallback poll. */
class RecordingWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('message', (data) => receivedEventTypes.push(JSON.parse(data).type));
    // Unlike a phone's WebSocket, `ws` throws a connection error that has no listener.
    this.on('error', () => receivedEventTypes.push('error'));
  }
}

const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 60_000 });

beforeAll(async () => {
  vi.stubGlobal('WebSocket', RecordingWebSocket);
  ({ api, cluster, destroy: destroyStack } = await startStack());
});

afterAll(() => destroyStack?.());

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
    [driver, rider] = await createFriendPair(api.url);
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
    await load.drain();
  }, TIMEOUT_MS);

  afterAll(() => {
    load?.abort();
    closeEventStream?.();
  });

  test('stores exactly the acknowledged trips', async () => {
    expect((await listTripIds(rider)).sort()).toEqual(load.acknowledgedIds.toSorted());
  });

  test('counts each trip once in the balance', async () => {
    const { data } = await getLedger({ client: driver.client });

    expect(data.entries[0].balances).toEqual([
      { currency: 'USD', netCents: load.acknowledgedIds.length * DEBT_PER_TRIP_CENTS },
    ]);
  });

  test('answers only 503 during the outage', () => {
    expect(load.failureStatuses.filter((status) => status !== null && status !== 503)).toEqual([]);
  });

  test('reconnects the event stream', async () => {
    await waitUntil(() => receivedEventTypes.includes('ready'));
    receivedEventTypes = [];
    onChange.mockClear();

    const { data: trip } = await sendTrip(driver, buildTripInput(driver.userId, [rider.userId]));
    load.acknowledgedIds.push(trip.id);

    await waitUntil(() => receivedEventTypes.includes('ledger.changed'));
    expect(onChange).toHaveBeenCalled();
  });
});
