import { describe, expect, test } from 'vitest';
import {
  applyTripToPrices,
  buildGaragePriceRecords,
  findRememberedPrice,
  getLastPriceFields,
} from './rememberedPrices';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2026-03-10T12:00:00Z');
const getInstant = (hours: number) => new Date(NOW_MS + hours * HOUR_MS).toISOString();

const EMPTY_VEHICLE = { id: 'car', efficiencyUnit: 'L/100km', prices: [] };

function buildTrip(id: string, price: number, hours: number, overrides = {}) {
  return {
    id,
    status: 'active',
    vehicleId: 'car',
    vehicleSnapshot: { efficiencyUnit: 'L/100km' },
    price,
    currency: 'USD',
    tripAt: getInstant(hours),
    updatedAt: getInstant(hours),
    ...overrides,
  };
}

const changeTrip = (change) => (vehicle) => ({
  ...vehicle,
  prices: applyTripToPrices(vehicle, change, NOW_MS),
});
const logTrip = (after, priceTypedAt = after.updatedAt) => changeTrip({ after, priceTypedAt });
const editTrip = (before, changes, priceTypedAt = null) =>
  changeTrip({ before, after: { ...before, ...changes }, priceTypedAt });
const deleteTrip = (before) => changeTrip({ before, after: { ...before, status: 'deleted' } });
const saveInGarage = (lastPrice, priceTypedAt, overrides?) => (vehicle) => {
  const input = { ...vehicle, lastPrice, lastPriceCurrency: 'USD', priceTypedAt, ...overrides };
  const records = buildGaragePriceRecords(vehicle.prices, input, NOW_MS);
  return { ...input, prices: [...vehicle.prices, ...records] };
};

const applySteps = (steps) => steps.reduce((vehicle, step) => step(vehicle), EMPTY_VEHICLE);
const getPriceAfter = (...steps) => findRememberedPrice(applySteps(steps), 'USD')?.price;

const FIRST_TRIP = buildTrip('first', 1.5, -5);
const SECOND_TRIP = buildTrip('second', 15, -3);

describe('the price of a trip', () => {
  test('is remembered', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip(SECOND_TRIP))).toBe(15);
  });

  test('is forgotten when the trip is deleted', () => {
    const steps = [logTrip(FIRST_TRIP), logTrip(SECOND_TRIP), deleteTrip(SECOND_TRIP)];
    expect(getPriceAfter(...steps)).toBe(1.5);
  });

  test('counts from when it was typed if the trip is in the future', () => {
    const futureTrip = logTrip(buildTrip('future', 1.7, 24), getInstant(-1));
    expect(getPriceAfter(futureTrip, logTrip(buildTrip('now', 1.99, 0)))).toBe(1.99);
  });

  test('counts from tripAt if the trip is in the past', () => {
    const pastTrip = logTrip(buildTrip('past', 1.4, -168), getInstant(0));
    expect(getPriceAfter(logTrip(buildTrip('now', 1.6, -1)), pastTrip)).toBe(1.6);
  });

  test('does not replace the price in another currency', () => {
    const foreignTrip = buildTrip('foreign', 4.9, -1, { currency: 'CAD' });
    expect(getPriceAfter(logTrip(buildTrip('home', 3.3, -2)), logTrip(foreignTrip))).toBe(3.3);
  });

  test('stands after a later trip without a price', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip({ ...SECOND_TRIP, price: null }))).toBe(1.5);
  });

  test.each([{ price: null }, { vehicleId: null }])(
    'is forgotten after an edit to %j',
    (changes) => {
      const steps = [logTrip(FIRST_TRIP), logTrip(SECOND_TRIP), editTrip(SECOND_TRIP, changes)];
      expect(getPriceAfter(...steps)).toBe(1.5);
    },
  );

  test('is not remembered unless it was typed', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip(SECOND_TRIP, null))).toBe(1.5);
  });

  test('is ignored in another price unit', () => {
    const trip = buildTrip('gallons', 3, -1, { vehicleSnapshot: { efficiencyUnit: 'MPG' } });
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip(trip))).toBe(1.5);
  });

  test('is chosen by typedAt when two trips have one tripAt', () => {
    const typedLater = logTrip(buildTrip('later', 1.8, -5), getInstant(-1));
    expect(getPriceAfter(typedLater, logTrip(FIRST_TRIP))).toBe(1.8);
  });

  test('is stored with a typedAt of at most the current time', () => {
    const { prices } = applySteps([logTrip(buildTrip('future', 1.7, 24), getInstant(12))]);
    expect(prices).toMatchObject([{ typedAt: getInstant(0), effectiveAt: getInstant(0) }]);
  });
});

describe.each([
  { description: 'priceTypedAt=null', priceTypedAt: null },
  { description: 'no priceTypedAt', priceTypedAt: undefined },
])('an edit of other fields with $description', ({ priceTypedAt }) => {
  const editOtherFields = (before, changes?) =>
    changeTrip({
      before,
      after: { ...before, updatedAt: getInstant(0), ...changes },
      priceTypedAt,
    });

  test('keeps the price of the trip', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), editOtherFields(FIRST_TRIP))).toBe(1.5);
  });

  test('does not replace a newer Garage price', () => {
    const edit = editOtherFields(FIRST_TRIP, { tripAt: getInstant(0) });
    expect(getPriceAfter(logTrip(FIRST_TRIP), saveInGarage(1.95, getInstant(-2)), edit)).toBe(1.95);
  });

  test('applies an earlier tripAt to the price', () => {
    const edit = editOtherFields(SECOND_TRIP, { tripAt: getInstant(-9) });
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip(SECOND_TRIP), edit)).toBe(1.5);
  });
});

describe('an edit of the price', () => {
  const loggedTrips = [logTrip(FIRST_TRIP), logTrip(SECOND_TRIP)];

  test('replaces the record when the new price was typed', () => {
    const edit = editTrip(SECOND_TRIP, { price: 1.55 }, getInstant(0));
    expect(getPriceAfter(...loggedTrips, edit)).toBe(1.55);
  });

  test('removes the record when the new price was pre-filled', () => {
    expect(getPriceAfter(...loggedTrips, editTrip(SECOND_TRIP, { price: 2 }))).toBe(1.5);
  });

  test('removes the record when the trip moves to another vehicle', () => {
    const edit = editTrip(SECOND_TRIP, { vehicleId: 'van' }, getInstant(0));
    expect(getPriceAfter(...loggedTrips, edit)).toBe(1.5);
  });

  test('counts as typed without priceTypedAt', () => {
    const edit = changeTrip({ before: SECOND_TRIP, after: { ...SECOND_TRIP, price: 1.55 } });
    expect(getPriceAfter(...loggedTrips, edit)).toBe(1.55);
  });
});

describe('a Garage price', () => {
  test('does not replace a price that was typed later', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), saveInGarage(1.2, getInstant(-6)))).toBe(1.5);
  });

  test('stands after a later trip without a price', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), logTrip({ ...SECOND_TRIP, price: null }))).toBe(1.5);
  });

  test.each([{ price: null }, { vehicleId: null }])(
    'is forgotten after an edit to %j',
    (changes) => {
      const steps = [logTrip(FIRST_TRIP), logTrip(SECOND_TRIP), editTrip(SECOND_TRIP, changes)];
      expect(getPriceAfter(...steps)).toBe(1.5);
    },
  );

  test('is not remembered unless it was typed', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), saveInGarage(1.2, null))).toBe(1.5);
  });

  test('can be cleared', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), saveInGarage(null, getInstant(0)))).toBeUndefined();
  });

  test('without priceTypedAt counts from now', () => {
    expect(getPriceAfter(logTrip(FIRST_TRIP), saveInGarage(1.2, undefined))).toBe(1.2);
  });

  test('without priceTypedAt adds no record if it equals the last price', () => {
    const steps = [logTrip(SECOND_TRIP), saveInGarage(15, undefined), deleteTrip(SECOND_TRIP)];
    expect(getPriceAfter(...steps)).toBeUndefined();
  });

  test('that is null and has no currency clears every currency', () => {
    const vehicle = applySteps([
      logTrip(FIRST_TRIP),
      logTrip(buildTrip('foreign', 4.9, -1, { currency: 'CAD' })),
      saveInGarage(null, undefined, { lastPriceCurrency: null }),
    ]);
    expect(getLastPriceFields(vehicle)).toEqual({ lastPrice: null, lastPriceCurrency: null });
  });
});

test('lastPrice is the newest remembered price in any currency', () => {
  const foreignTrip = buildTrip('foreign', 4.9, -1, { currency: 'CAD' });
  const vehicle = applySteps([logTrip(foreignTrip), logTrip(FIRST_TRIP)]);
  expect(getLastPriceFields(vehicle)).toEqual({ lastPrice: 4.9, lastPriceCurrency: 'CAD' });
});
