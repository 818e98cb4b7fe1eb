import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildErrorResponse, installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedgerEntry,
  buildParticipant,
  buildSettlement,
  buildStoredTrip,
  buildTripDraft,
} from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { getEntityId } from './pendingWrite';
import { trackWrites } from './projection/trackWrites';
import { createGuest } from './resources/guests';
import { recordSettlement, voidSettlement } from './resources/settlements';
import { createTrip, deleteTrip, updateTrip } from './resources/trips';

const REFUSAL = buildErrorResponse(409, 'participant_not_friend');

let api;
let account;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi();
  account = await openTestAccount();
});

const describeQueue = () =>
  trackWrites(listWrites(account)).map(({ kind, state }) => `${kind} ${state}`);

function settleWith(user) {
  const entry = buildLedgerEntry(user, { netCents: 600 });
  return recordSettlement(account, entry, { currency: 'USD', amountCents: 600 });
}

it('queues an edit of an attempted trip as a further write', async () => {
  const trip = await createTrip(account, buildTripDraft());
  await account.engine.requestSync();

  await updateTrip(account, trip, { ...trip, price: 2 });

  expect(describeQueue()).toEqual(['trip.create pending', 'trip.update pending']);
});

it('dates an edit after the version that it replaces when the clock is behind', async () => {
  jest.setSystemTime(new Date('2027-01-05T08:00:00Z'));
  const trip = buildStoredTrip({ updatedAt: '2027-01-05T09:00:00.000Z' });

  await updateTrip(account, trip, trip);

  expect(listWrites(account)[0].payload.entity.updatedAt).toBe('2027-01-05T09:00:00.001Z');
});

describe('after a refused trip', () => {
  let trip;

  beforeEach(async () => {
    api.replies['POST /trips'] = REFUSAL;
    trip = await createTrip(account, buildTripDraft());
    await account.engine.requestSync();
    api.replies['POST /trips'] = undefined;
  });

  it('sends a settlement with one of its participants', async () => {
    api.replies['POST /settlements'] = buildSettlement();

    await settleWith(BEA);
    await account.engine.requestSync();

    expect(describeQueue()).toEqual(['trip.create failed']);
  });

  it('turns an edit into a new create in the same position', async () => {
    await settleWith(BEA);

    await updateTrip(account, trip, { ...trip, price: 2 });

    expect(listWrites(account)).toMatchObject([
      { kind: 'trip.create', payload: { entity: { id: trip.id, price: 2 } } },
      { kind: 'settlement.create' },
    ]);
  });

  it('sends a guest whom the fix adds before the fixed trip', async () => {
    const guest = await createGuest(account, 'Gran');
    const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(guest)];
    await updateTrip(account, trip, { ...trip, participants });
    await account.engine.requestSync();
    api.requests.length = 0;
    Object.assign(api.replies, { 'POST /guests': guest, 'POST /trips': trip });

    await account.engine.requestSync();

    const routes = api.requests
      .map(({ route }) => route)
      .filter((route) => route.startsWith('POST'));
    expect(routes).toEqual(['POST /guests', 'POST /trips']);
  });

  it('drops the create when the trip is deleted', async () => {
    await deleteTrip(account, trip);

    expect(describeQueue()).toEqual([]);
  });

  it('sends the write again on retry', async () => {
    api.replies['POST /trips'] = trip;

    await account.retryWrite(listWrites(account)[0].id);
    await account.engine.requestSync();

    expect(describeQueue()).toEqual([]);
  });

  it('retries under a new idempotency key', async () => {
    await account.retryWrite(listWrites(account)[0].id);
    await account.engine.requestSync();

    const [first, second] = api.listRequests('POST /trips').map(({ headers }) => headers);
    expect(second['idempotency-key']).not.toBe(first['idempotency-key']);
  });
});

describe('after a refused edit with a held edit behind it', () => {
  let trip;

  const listPrices = () =>
    listWrites(account).map(({ payload }) => ({
      from: payload.previous.price,
      to: payload.entity.price,
    }));

  beforeEach(async () => {
    trip = buildStoredTrip();
    await updateTrip(account, trip, { ...trip, price: 2 });
    await updateTrip(account, listWrites(account)[0].payload.entity, { ...trip, price: 3 });
    api.replies[`PATCH /trips/${trip.id}`] = REFUSAL;
    await account.engine.requestSync();
    api.isOffline = true;
  });

  it('discards the held edit with the refused one', async () => {
    await account.discardWrite(listWrites(account)[0].id);

    expect(describeQueue()).toEqual([]);
  });

  it('bases a fix on the stored trip when the screen still showed the held edit', async () => {
    await updateTrip(account, listWrites(account)[1].payload.entity, { ...trip, price: 4 });

    expect(listPrices()).toEqual([{ from: 1.5, to: 4 }]);
  });

  it('never shows a fix together with the edits that it replaces', async () => {
    const queueLengths = new Set();
    account.queue.store.subscribe(({ writes }) => queueLengths.add(writes.length));

    await updateTrip(account, trip, { ...trip, price: 4 });

    expect([...queueLengths]).toEqual([1]);
  });

  it('keeps only the fix when the app is killed before it erases the replaced edits', async () => {
    AsyncStorage.multiRemove.mockReturnValueOnce(new Promise(() => {}));
    void updateTrip(account, trip, { ...trip, price: 4 });
    await jest.advanceTimersByTimeAsync(0);

    account = await openTestAccount();

    expect(listPrices()).toEqual([{ from: 1.5, to: 4 }]);
  });
});

it('does not discard a write that the server may have applied', async () => {
  await createTrip(account, buildTripDraft());
  await account.engine.requestSync();

  await account.discardWrite(listWrites(account)[0].id);

  expect(describeQueue()).toEqual(['trip.create pending']);
});

it('discards a held delete with the refused edit before it', async () => {
  const trip = buildStoredTrip();
  await updateTrip(account, trip, { ...trip, price: 2 });
  await deleteTrip(account, trip);
  api.replies[`PATCH /trips/${trip.id}`] = buildErrorResponse(409, 'stale_edit');
  await account.engine.requestSync();

  await account.discardWrite(listWrites(account)[0].id);

  expect(describeQueue()).toEqual([]);
});

it('holds a trip with a guest whose create was refused', async () => {
  api.replies['POST /guests'] = buildErrorResponse(409, 'limit_reached');
  const guest = await createGuest(account, 'Gran');
  const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(guest)];
  await createTrip(account, buildTripDraft({ participants }));

  await account.engine.requestSync();

  expect(describeQueue()).toEqual(['guest.create failed', 'trip.create blocked']);
});

it('sends no settlement ahead of a trip with the same user that keeps getting a 500', async () => {
  api.replies['POST /trips'] = buildErrorResponse(500, 'internal_error');
  await createTrip(account, buildTripDraft());
  await settleWith(BEA);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.listRequests('POST /settlements')).toEqual([]);
});

it('dates a settlement by when it was made, not by when it is sent', async () => {
  jest.setSystemTime(new Date('2026-12-30T18:00:00Z'));
  await settleWith(BEA);
  jest.setSystemTime(new Date('2027-01-03T09:00:00Z'));

  await account.engine.requestSync();

  expect(api.listRequests('POST /settlements').at(-1).body.paidAt).toBe('2026-12-30T18:00:00.000Z');
});

describe('a settlement that was queued on top of another', () => {
  const STORED_ID = 'stored-settlement';

  function settleAfter(settlementId) {
    const lastSettlements = [{ currency: 'USD', settlementId }];
    const entry = buildLedgerEntry(BEA, { netCents: 600, lastSettlements });
    return recordSettlement(account, entry, { currency: 'USD', amountCents: 100 });
  }

  beforeEach(async () => {
    api.isOffline = true;
    await account.engine.requestSync();
    await settleAfter(await settleAfter(STORED_ID));
  });

  it('names the stored settlement once the other is refused', async () => {
    api.isOffline = false;
    api.replies['POST /settlements'] = buildErrorResponse(409, 'overpayment');

    await account.engine.requestSync();

    expect(api.listRequests('POST /settlements')[1].body.lastSettlementId).toBe(STORED_ID);
  });

  it('names the stored settlement if the other was refused before it was queued', async () => {
    const [first] = listWrites(account);
    api.isOffline = false;
    api.replies['POST /settlements'] = buildErrorResponse(409, 'overpayment');
    await account.engine.requestSync();

    await settleAfter(getEntityId(first));

    expect(listWrites(account).at(-1).payload.lastSettlementId).toBe(STORED_ID);
  });

  it('is sent before the fix of the other, which was chosen against it', async () => {
    const [first, second] = listWrites(account);
    api.isOffline = false;
    api.replies['POST /settlements'] = ({ body }) =>
      body.id === getEntityId(first) ? buildErrorResponse(409, 'overpayment') : undefined;
    await account.engine.requestSync();

    await account.submitWrite(first);

    expect(listWrites(account).map(getEntityId)).toEqual([second, first].map(getEntityId));
  });

  it('names the stored settlement once the other is voided unsent', async () => {
    const { entity, counterparty } = listWrites(account)[0].payload;

    await voidSettlement(account, entity, counterparty);

    expect(listWrites(account)).toMatchObject([{ payload: { lastSettlementId: STORED_ID } }]);
  });
});
