import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildErrorResponse, FakeResponse, installFakeApi } from '@/test/fakeApi';
import {
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildStoredTrip,
  buildTripDraft,
} from '@/test/fixtures';
import { getShownBalanceCents, observeQuery } from '@/test/ledgerFeed';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { getLedgerQuery } from './queries';
import { createTrip, deleteTrip } from './resources/trips';

const CAPTIVE_PORTAL_PAGE = new FakeResponse(200, '<html>Sign in</html>', 'text/html');
const acceptTrip = ({ body }) => buildStoredTrip({ id: body.id });

let api;
let account;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({ 'GET /ledger': buildLedger([buildLedgerEntry(BEA)]) });
  account = await openTestAccount();
  await account.engine.requestSync();
});

async function logTrip(destLabel = 'Lake') {
  const trip = await createTrip(account, buildTripDraft({ destLabel }));
  await account.engine.requestSync();
  return trip;
}

const listStatuses = () => listWrites(account).map((write) => write.status);
const listSentLabels = () => api.listRequests('POST /trips').map(({ body }) => body.destLabel);

describe('the outcome of a write', () => {
  it('removes an accepted write', async () => {
    api.replies['POST /trips'] = acceptTrip;

    await logTrip();

    expect(listStatuses()).toEqual([]);
  });

  it.each([
    ['no signal', undefined],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ['500', buildErrorResponse(500, 'internal_error')],
    ['503', buildErrorResponse(503, 'database_unavailable')],
    ['401', buildErrorResponse(401, 'unauthorized')],
    ['a captive portal page', CAPTIVE_PORTAL_PAGE],
    ['a 403 page from a proxy', new FakeResponse(403, '<html>Blocked</html>', 'text/html')],
    ['JSON of another shape', { status: 'ok' }],
  ])('keeps a write pending after %s', async (_, reply) => {
    api.replies['POST /trips'] = reply;

    await logTrip();

    expect(listStatuses()).toEqual(['attempted']);
  });

  it('removes a write whose reply has a value that this release does not know', async () => {
    api.replies['POST /trips'] = (request) => ({ ...acceptTrip(request), status: 'disputed' });

    await logTrip();

    expect(listStatuses()).toEqual([]);
  });

  it('marks a refused write as failed with its code', async () => {
    api.replies['POST /trips'] = buildErrorResponse(409, 'participant_not_friend');

    await logTrip();

    expect(listWrites(account)).toMatchObject([
      { status: 'failed', failureCode: 'participant_not_friend' },
    ]);
  });

  it.each([
    ['a 404', buildErrorResponse(404, 'not_found'), []],
    ['a 200 with the record', buildStoredTrip(), []],
    ['JSON of another shape', { status: 'ok' }, ['attempted']],
    ['a captive portal page', CAPTIVE_PORTAL_PAGE, ['attempted']],
  ])('after %s for a delete, leaves the expected writes', async (_, reply, expectedStatuses) => {
    const trip = buildStoredTrip();
    api.replies[`DELETE /trips/${trip.id}`] = reply;

    await deleteTrip(account, trip);
    await account.engine.requestSync();

    expect(listStatuses()).toEqual(expectedStatuses);
  });
});

describe('retries', () => {
  it('retries after a backoff delay without being asked', async () => {
    await logTrip();
    api.replies['POST /trips'] = acceptTrip;

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listStatuses()).toEqual([]);
  });

  it('sends every attempt with the write id as its idempotency key', async () => {
    await logTrip();
    await account.engine.requestSync();

    const keys = api.listRequests('POST /trips').map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys)).toEqual(new Set([listWrites(account)[0].id]));
  });

  it('sends stored writes in order after a restart', async () => {
    await logTrip('first');
    await logTrip('second');
    await account.close();
    api = installFakeApi({ 'POST /trips': acceptTrip });

    account = await openTestAccount();
    await account.engine.requestSync();

    expect(listSentLabels()).toEqual(['first', 'second']);
  });

  it.each([
    ['a refused write', buildErrorResponse(409, 'participant_not_friend')],
    ['a write with repeated 500s', buildErrorResponse(500, 'internal_error')],
  ])('lets another trip pass %s', async (_, firstReply) => {
    api.replies['POST /trips'] = (request) =>
      request.body.destLabel === 'first' ? firstReply : acceptTrip(request);

    await logTrip('first');
    await logTrip('second');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listWrites(account).map((write) => write.payload.entity.destLabel)).toEqual(['first']);
  });
});

describe('during an outage', () => {
  it('attempts no write while the phone has no network', async () => {
    api.isOffline = true;
    account.engine.status.setState({ hasNetwork: false });

    await logTrip();

    expect(listStatuses()).toEqual(['queued']);
  });

  it('attempts no write while the API has stopped answering', async () => {
    api.isOffline = true;
    await account.engine.requestSync();

    await logTrip();

    expect(listStatuses()).toEqual(['queued']);
  });

  it('never sends a trip that was deleted before the outage ended', async () => {
    api.isOffline = true;
    await account.engine.requestSync();
    await deleteTrip(account, await logTrip());

    api.isOffline = false;
    await account.engine.requestSync();

    expect(api.requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
  });

  it('sends a write when the phone wrongly reports no network', async () => {
    api.replies['POST /trips'] = acceptTrip;
    account.engine.status.setState({ hasNetwork: false });

    await logTrip();

    expect(listStatuses()).toEqual([]);
  });
});

describe('the shown balance', () => {
  function replyWithAppliedTrip() {
    api.replies['GET /ledger'] = ({ query }) =>
      buildLedger([buildLedgerEntry(BEA, { netCents: 600 })], {
        appliedWriteIds: query.writeIds?.split(',') ?? [],
      });
  }

  it('counts a write once when the server applied it but the reply was lost', async () => {
    api.replies['POST /trips'] = replyWithAppliedTrip;

    await logTrip();

    expect(getShownBalanceCents(account)).toBe(600);
  });

  it('holds one value from the moment a write is queued until it is removed', async () => {
    api.replies['POST /trips'] = (request) => {
      replyWithAppliedTrip();
      return acceptTrip(request);
    };
    const shownValues = new Set();
    const recordValue = () => shownValues.add(getShownBalanceCents(account));
    account.queue.store.subscribe(recordValue);
    const unsubscribe = account.queryClient.getQueryCache().subscribe(recordValue);

    await logTrip();
    unsubscribe();

    expect([...shownValues]).toEqual([600]);
  });

  it('includes an accepted write when a screen closes during the refresh', async () => {
    const closeScreen = observeQuery(account, getLedgerQuery(account));
    api.replies['POST /trips'] = acceptTrip;
    api.replies['GET /ledger'] = () => {
      closeScreen();
      return buildLedger([buildLedgerEntry(BEA, { netCents: 600 })]);
    };
    const shownValues = new Set();
    account.queue.store.subscribe(() => shownValues.add(getShownBalanceCents(account)));

    await logTrip();

    expect([...shownValues]).toEqual([600]);
  });

  it('counts an accepted write after a restart that follows a failed refresh', async () => {
    api.replies['POST /trips'] = (request) => {
      api.isOffline = true;
      return acceptTrip(request);
    };
    await logTrip();
    await account.close();

    account = await openTestAccount();

    expect(getShownBalanceCents(account)).toBe(600);
  });
});

it('sends a write while a prefetch is waiting', async () => {
  api.replies['GET /ledger'] = buildLedger([buildLedgerEntry(BEA, { tripCount: 1 })]);
  api.replies[`GET /ledger/${BEA.id}/activity`] = () => new Promise(() => undefined);
  await account.engine.requestSync();

  await logTrip();

  expect(listSentLabels()).toContain('Lake');
});

it('sends a write when storage refuses the cache', async () => {
  const logError = jest.spyOn(console, 'error').mockReturnValue();
  const storage = {
    ...AsyncStorage,
    setItem: (key, value) =>
      key.endsWith('/cache')
        ? Promise.reject(new Error('too large'))
        : AsyncStorage.setItem(key, value),
  };
  await account.close();
  account = await openTestAccount({ storage });
  api.replies['POST /trips'] = acceptTrip;
  await account.engine.requestSync();

  await logTrip();
  logError.mockRestore();

  expect(listStatuses()).toEqual([]);
});

describe('a write that storage refuses', () => {
  beforeEach(() => AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full')));

  it('rejects with the storage error', async () => {
    await expect(createTrip(account, buildTripDraft())).rejects.toThrow('disk full');
  });

  it('is not shown', async () => {
    await Promise.allSettled([createTrip(account, buildTripDraft())]);

    expect(listWrites(account)).toEqual([]);
  });
});
