import { findRememberedPrice } from '@pitsplit/shared';
import { installFakeApi } from '@/test/fakeApi';
import { buildParticipant, buildStoredTrip, buildVehicle, CAL } from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { buildPriceRecord } from '@/test/tripFormFixtures';
import { trackWrites } from '../projection/trackWrites';
import { createTrip, deleteTrip, updateTrip } from './trips';
import { projectVehicles, saveVehicle, vehicleResource, vehicleSchema } from './vehicles';

const HOUR_MS = 3_600_000;
const START_MS = Date.parse('2027-01-10T12:00:00Z');

/** An offline account whose cache holds one vehicle with `prices`. Each action takes an hour. */
async function openOffline(prices = []) {
  const api = installFakeApi();
  api.isOffline = true;
  let nowMs = START_MS;
  const account = await openTestAccount({ getNowMs: () => nowMs });
  const cachedVehicle = buildVehicle({ prices });
  const getVehicle = (vehicle = cachedVehicle) =>
    projectVehicles([vehicle], trackWrites(listWrites(account)))[0];

  return {
    account,
    cachedVehicle,
    getVehicle,
    getPrice: (vehicle = cachedVehicle) => findRememberedPrice(getVehicle(vehicle), 'USD')?.price,
    logTrip(price, { offsetHours = 0, ...overrides } = {}) {
      nowMs += HOUR_MS;
      const tripAt = new Date(nowMs + offsetHours * HOUR_MS).toISOString();
      const trip = buildStoredTrip({ vehicleId: cachedVehicle.id, price, tripAt });
      const priceTypedAt = new Date(nowMs).toISOString();
      return createTrip(account, { ...trip, priceTypedAt, ...overrides });
    },
    saveInGarage(changes) {
      nowMs += HOUR_MS;
      return saveVehicle(account, { ...getVehicle(), ...changes }, getVehicle());
    },
  };
}

describe('the remembered price while offline', () => {
  it('returns to the earlier one when a queued trip is deleted', async () => {
    const { account, logTrip, getPrice } = await openOffline();
    await logTrip(1.5);

    await deleteTrip(account, await logTrip(15));

    expect(getPrice()).toBe(1.5);
  });

  it('returns to the earlier one when a synced trip is deleted', async () => {
    const { account, cachedVehicle, getPrice } = await openOffline([
      buildPriceRecord(),
      buildPriceRecord({ price: 15, tripId: 'typo', typedAt: '2027-01-09T12:00:00Z' }),
    ]);

    await deleteTrip(
      account,
      buildStoredTrip({ id: 'typo', vehicleId: cachedVehicle.id, price: 15 }),
    );

    expect(getPrice()).toBe(1.5);
  });

  it('stays the Garage price after an edit of an older trip’s participants', async () => {
    const { account, logTrip, saveInGarage, getPrice } = await openOffline();
    const trip = await logTrip(1.7);
    await saveInGarage({ lastPrice: 1.95 });

    const participants = [...trip.participants, buildParticipant(CAL)];
    await updateTrip(account, trip, { ...trip, participants, priceTypedAt: null });

    expect(getPrice()).toBe(1.95);
  });

  it('is that of a trip now, after a trip dated tomorrow', async () => {
    const { logTrip, getPrice } = await openOffline();
    await logTrip(1.7, { offsetHours: 24 });

    await logTrip(1.99);

    expect(getPrice()).toBe(1.99);
  });

  it('is that of a trip now, before a trip dated last week', async () => {
    const { logTrip, getPrice } = await openOffline();
    await logTrip(1.6);

    await logTrip(1.4, { offsetHours: -168 });

    expect(getPrice()).toBe(1.6);
  });

  it('is unchanged by a trip in another currency', async () => {
    const { logTrip, getPrice } = await openOffline();
    await logTrip(3.3);

    await logTrip(4.9, { currency: 'CAD' });

    expect(getPrice()).toBe(3.3);
  });

  it('is unchanged by a trip whose price was not typed', async () => {
    const { logTrip, getPrice } = await openOffline([buildPriceRecord({ price: 1.95 })]);

    await logTrip(1.5, { priceTypedAt: null });

    expect(getPrice()).toBe(1.95);
  });

  it('is a newer one from the server while a rename is pending', async () => {
    const { cachedVehicle, saveInGarage, getPrice } = await openOffline([buildPriceRecord()]);
    await saveInGarage({ nickname: 'Van' });

    const newerPrice = buildPriceRecord({ price: 1.95, typedAt: '2027-01-09T12:00:00Z' });

    expect(getPrice({ ...cachedVehicle, prices: [newerPrice] })).toBe(1.95);
  });

  it('can be cleared in the Garage', async () => {
    const { saveInGarage, getPrice } = await openOffline([buildPriceRecord()]);

    await saveInGarage({ lastPrice: null });

    expect(getPrice()).toBeUndefined();
  });
});

it.each([
  ['a rename', { nickname: 'Van' }, null],
  ['a new price', { lastPrice: 1.95 }, '2027-01-10T13:00:00.000Z'],
  ['a new price unit', { efficiencyUnit: 'MPG' }, '2027-01-10T13:00:00.000Z'],
])('sets priceTypedAt only if the price changed: %s', async (_, changes, priceTypedAt) => {
  const { account, saveInGarage } = await openOffline([buildPriceRecord()]);

  await saveInGarage(changes);

  expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt } }]);
});

it('takes lastUsedAt from a pending trip', async () => {
  const { logTrip, getVehicle } = await openOffline();

  const { tripAt } = await logTrip(1.5);

  expect(getVehicle().lastUsedAt).toBe(tripAt);
});

it('keeps the typed price of a refused create when the fix changes another field', () => {
  const entity = buildVehicle();
  const stopped = {
    kind: 'vehicle.create',
    payload: { entity, priceTypedAt: '2027-01-01T00:00:00Z' },
  };
  const fix = { kind: 'vehicle.update', payload: { entity, priceTypedAt: null } };

  expect(vehicleResource.replaceStoppedWrite(fix, stopped)).toEqual(stopped);
});

describe('vehicleSchema', () => {
  it('converts the lastPrice of version 1.0 to a record', () => {
    const { prices, ...stored } = buildVehicle({ lastPrice: 1.659, lastPriceCurrency: 'EUR' });

    expect(findRememberedPrice(vehicleSchema.parse(stored), 'EUR').price).toBe(1.659);
  });

  it('leaves out only the record of an unknown currency', () => {
    const prices = [buildPriceRecord(), buildPriceRecord({ currency: 'XYZ' })];
    const reply = buildVehicle({ prices, lastPriceCurrency: 'XYZ' });

    expect(vehicleSchema.parse(reply).prices).toEqual([prices[0]]);
  });
});
