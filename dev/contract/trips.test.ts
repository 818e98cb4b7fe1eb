import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildTrip,
  buildVehicle,
  createFriends,
  createKeyHeaders,
  editTrip,
  expectRefusal,
  findEntry,
  getNetCents,
  listParticipants,
  logTrip,
} from './test/fixtures';

let ace, bea, cal;

beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
});

describe('creating', () => {
  test('returns the split', async () => {
    const trip = await ace.api.createTrip({ body: buildTrip(ace, [bea]) });
    expect(trip).toMatchObject({
      creatorId: ace.userId,
      totalKm: 100,
      totalCost: 1200,
      status: 'active',
      changedAt: null,
    });
    expect(trip.participants).toContainEqual({
      userId: bea.userId,
      displayName: 'Bea',
      kind: 'account',
      isDriver: false,
      isOneWay: false,
      riddenKm: null,
      shareCount: 1,
      convertedShareCents: null,
      convertedPaidCents: null,
      shareCents: 600,
      paidCents: 0,
    });
  });

  test('keeps the local time', async () => {
    expect(await ace.api.createTrip({ body: buildTrip(ace, [bea]) })).toMatchObject({
      tripAt: '2024-05-10T09:41:00+02:00',
      tripAtLocalHour: 9,
    });
  });

  test('applies the receipt total, payers, extra costs and one-way riders', async () => {
    await logTrip(ace, [], {
      participants: [
        ...listParticipants(ace, [bea]),
        { userId: cal.userId, isDriver: false, isOneWay: true },
      ],
      fuelCostOverrideCents: 1500,
      payerIds: [bea.userId],
      extraCosts: [{ kind: 'toll', amountCents: 500, payerId: bea.userId }],
    });
    expect([await getNetCents(bea, ace), await getNetCents(bea, cal)]).toEqual([800, 400]);
  });

  test('stores no updatedAt in the future', async () => {
    const body = buildTrip(ace, [bea], { updatedAt: '2999-01-01T00:00:00Z' });
    expect(Date.parse((await ace.api.createTrip({ body })).updatedAt)).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  test.each([
    [{ oneWayKm: 0 }, 'validation_failed'],
    [{ price: 100 }, 'validation_failed'],
    [{ destLabel: 'a\u0000' }, 'validation_failed'],
    [{ payerIds: [randomUUID()] }, 'validation_failed'],
    [{ tripAt: '1999-12-31T12:00:00Z' }, 'trip_date_out_of_range'],
    [{ tripAt: '2999-01-01T12:00:00Z' }, 'trip_date_out_of_range'],
  ])('refuses invalid field %#', async (overrides, code) => {
    await expectRefusal(logTrip(ace, [bea], overrides), 400, code);
    expect((await ace.api.listTrips()).trips).toEqual([]);
  });

  test('refuses a participant who is not a friend', async () => {
    await expectRefusal(logTrip(bea, [cal]), 400, 'participant_not_friend');
  });

  test('refuses a trip without its creator', async () => {
    await expectRefusal(
      ace.api.createTrip({ body: buildTrip(bea, [cal]) }),
      400,
      'validation_failed',
    );
  });

  test('counts a repeat once, regardless of the order of participants', async () => {
    const trip = await logTrip(ace, [bea]);
    await ace.api.createTrip({ body: { ...trip, participants: trip.participants.toReversed() } });
    expect(await getNetCents(ace, bea)).toBe(600);
  });

  test('does not restore a deleted trip', async () => {
    const body = await logTrip(ace, [bea]);
    await ace.api.deleteTrip({ path: { id: body.id } });
    expect((await ace.api.createTrip({ body })).status).toBe('deleted');
  });

  test('refuses a repeated id with other content', async () => {
    const { id } = await logTrip(ace, [bea]);
    await expectRefusal(logTrip(ace, [bea], { id, price: 2 }), 409, 'id_conflict');
  });
});

describe('an existing trip', () => {
  let trip, path;

  beforeEach(async () => {
    trip = await logTrip(ace, [bea]);
    path = { id: trip.id };
  });

  test('is hidden from users who are not on it', async () => {
    await expectRefusal(cal.api.getTrip({ path }), 404, 'not_found');
  });

  test('shows its vehicle id to the creator only', async () => {
    const { id: vehicleId } = await ace.api.createVehicle({ body: buildVehicle() });
    expect((await editTrip(ace, trip, { vehicleId })).vehicleId).toBe(vehicleId);
    expect((await bea.api.getTrip({ path })).vehicleId).toBeNull();
  });

  test('is changed by its creator only', async () => {
    await expectRefusal(editTrip(bea, trip, { price: 2 }), 404, 'not_found');
    await expectRefusal(bea.api.deleteTrip({ path }), 404, 'not_found');
  });

  test('refuses an edit with another id in its body', async () => {
    await expectRefusal(editTrip(ace, trip, { id: randomUUID() }), 400, 'validation_failed');
  });

  test('moves the balance when edited', async () => {
    await editTrip(ace, trip, { price: 2 });
    expect(await getNetCents(ace, bea)).toBe(800);
  });

  test('is excluded from the ledger once deleted', async () => {
    await ace.api.deleteTrip({ path });
    expect(await findEntry(ace, bea)).toMatchObject({ balances: [], tripCount: 0 });
  });

  test('refuses an older edit', async () => {
    await expectRefusal(
      editTrip(ace, trip, { updatedAt: '2024-05-10T07:59:59Z' }),
      409,
      'stale_edit',
    );
  });

  test('refuses an edit once deleted', async () => {
    await ace.api.deleteTrip({ path });
    await expectRefusal(editTrip(ace, trip, { price: 2 }), 409, 'trip_deleted');
  });

  test('keeps a newer edit when an older one is replayed', async () => {
    const headers = createKeyHeaders();
    await editTrip(ace, trip, { price: 2 }, headers);
    await editTrip(ace, trip, { price: 3 });
    expect((await editTrip(ace, trip, { price: 2 }, headers)).price).toBe(3);
  });
});
