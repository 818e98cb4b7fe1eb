import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildErrorResponse, installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildSettlement,
  buildStoredTrip,
  buildTripDraft,
  CAL,
} from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { trackWrites } from './projection/trackWrites';
import { createGuest } from './resources/guests';
import { recordSettlement } from './resources/settlements';
import { discardWrite, retryWrite } from './submitWrite';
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

  it('holds a settlement with one of its participants', async () => {
    await settleWith(BEA);

    expect(describeQueue()).toEqual(['trip.create failed', 'settlement.create blocked']);
  });

  it('sends a settlement with someone else', async () => {
    api.replies['POST /settlements'] = buildSettlement();

    await settleWith(CAL);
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

    await retryWrite(account, listWrites(account)[0].id);
    await account.engine.requestSync();

    expect(describeQueue()).toEqual([]);
  });

  it('clears the failure when a delayed attempt turns out to have been applied', async () => {
    api.replies['POST /trips'] = trip;
    api.replies['GET /ledger'] = ({ query }) =>
      buildLedger([], { appliedWriteIds: query.writeIds?.split(',') ?? [] });

    await account.engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(describeQueue()).toEqual([]);
  });

  it('releases a held settlement when the trip is discarded', async () => {
    await settleWith(BEA);

    await discardWrite(account, listWrites(account)[0].id);

    expect(describeQueue()).toEqual(['settlement.create pending']);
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

  it('bases the held edit on the stored trip when the refused one is discarded', async () => {
    await discardWrite(account, listWrites(account)[0].id);

    expect(listPrices()).toEqual([{ from: 1.5, to: 3 }]);
  });

  it('bases a fix on the version that another phone has saved since', async () => {
    const newerTrip = buildStoredTrip({ id: trip.id, price: 9, changedAt: trip.updatedAt });

    await updateTrip(account, newerTrip, { ...trip, price: 4 });

    expect(listPrices()).toEqual([{ from: 9, to: 4 }]);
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

  await discardWrite(account, listWrites(account)[0].id);

  expect(describeQueue()).toEqual(['trip.create pending']);
});
