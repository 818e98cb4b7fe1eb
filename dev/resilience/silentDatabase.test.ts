import { afterAll, beforeAll, describe, test, vi } from 'vitest';
import { openSocket, sendRequest } from './requests';
import { startStack } from './stack';
import { createFriendPair } from './users';
import { buildTripInput, listTripIds, startWriteLoad } from './writeLoad';

const FAILURE_DEADLINE_MS = 10_000;
const RECOVERY_DEADLINE_MS = 15_000;
/** More than the pool has connections. */
const REQUEST_COUNT = 12;

const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 60_000 });
const sendMany = (send) => Promise.all(Array.from({ length: REQUEST_COUNT }, send));
const listStatuses = (responses) => [...new Set(responses.map(({ status }) => status))];

/** The result of `task`, and the time from this call until it resolved. */
async function measureDuration(task) {
  const startMs = performance.now();
  const result = await task;
  return { result, durationMs: performance.now() - startMs };
}

/** A stack of its own, under write load, until the suite ends. */
function useLoadedStack() {
  const context = {};
  beforeAll(async () => {
    const stack = Object.assign(context, await startStack());
    const [driver, rider] = await createFriendPair(stack.api.url);
    const load = startWriteLoad(driver, rider);
    Object.assign(context, { driver, rider, load });
    await waitUntil(() => load.acknowledgedIds.length >= 10);
  });
  afterAll(async () => {
    context.load?.abort();
    await context.destroy?.();
  });
  return context;
}

const fillPool = ({ api }) => sendMany(api.isHealthy);

/** Whether a new socket receives an event of the write load, and is not closed first. */
async function isDeliveringEvents({ api, rider }) {
  const { socket, eventTypes } = await openSocket(api.url, rider);
  const hasEvent = () => eventTypes.includes('ledger.changed');
  await waitUntil(() => hasEvent() || socket.readyState === socket.CLOSED);
  socket.terminate();
  return hasEvent();
}

async function waitForRecovery(stack) {
  await waitUntil(async () => (await sendMany(stack.api.isHealthy)).every(Boolean));
  await waitUntil(() => isDeliveringEvents(stack));
}

function testRecovery(stack, getRecovery) {
  test('recovers health, writes and events within 15 s', ({ expect }) => {
    expect(getRecovery().durationMs).toBeLessThan(RECOVERY_DEADLINE_MS);
  });

  test('stores exactly the acknowledged trips', async ({ expect }) => {
    await stack.load.drain();
    expect((await listTripIds(stack.rider)).sort()).toEqual(stack.load.acknowledgedIds.toSorted());
  });
}

describe.concurrent.each([
  {
    outage: 'PostgreSQL is frozen',
    startOutage: ({ cluster }) => cluster.freeze(),
    endOutage: ({ cluster }) => cluster.unfreeze(),
  },
  {
    outage: 'a failover silences every connection',
    startOutage: ({ proxy }) => proxy.silence(),
    endOutage: ({ proxy }) => proxy.forwardNewConnections(),
  },
])('when $outage', ({ startOutage, endOutage }) => {
  const stack = useLoadedStack();
  let outcomes;
  let recovery;

  beforeAll(async () => {
    const { api, driver, rider } = stack;
    const { closeCode } = await openSocket(api.url, rider);
    const sendWrite = () =>
      sendRequest(`${api.url}/trips`, driver, buildTripInput(driver.userId, [rider.userId]));
    await fillPool(stack);

    await startOutage(stack);
    const [health, reads, writes, socket] = await Promise.all(
      [
        sendMany(() => fetch(`${api.url}/health`)),
        sendMany(() => sendRequest(`${api.url}/ledger`, rider)),
        sendMany(sendWrite),
        closeCode,
      ].map(measureDuration),
    );
    outcomes = { health, reads, writes, socket };

    endOutage(stack);
    recovery = await measureDuration(waitForRecovery(stack));
  });

  test.for(['health', 'reads', 'writes'])('answers %s with 503 within 10 s', (kind, { expect }) => {
    expect(listStatuses(outcomes[kind].result)).toEqual([503]);
    expect(outcomes[kind].durationMs).toBeLessThan(FAILURE_DEADLINE_MS);
  });

  test('closes its sockets, which would miss events', ({ expect }) => {
    expect(outcomes.socket.result).toBe(1013);
  });

  testRecovery(stack, () => recovery);
});

describe.concurrent('when the new primary is available at once', () => {
  const stack = useLoadedStack();
  let recovery;

  beforeAll(async () => {
    await openSocket(stack.api.url, stack.rider);
    await fillPool(stack);
    stack.proxy.silence();
    stack.proxy.forwardNewConnections();
    recovery = await measureDuration(waitForRecovery(stack));
  });

  test('closes every silenced connection', async ({ expect }) => {
    await expect
      .poll(stack.proxy.countSilencedConnections, { timeout: RECOVERY_DEADLINE_MS })
      .toBe(0);
  });

  testRecovery(stack, () => recovery);
});
