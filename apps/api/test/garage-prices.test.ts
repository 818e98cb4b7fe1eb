import { PRICE_RECORD_LIMIT, findRememberedPrice } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildParticipants, buildVehicle, createTrip, editTrip } from './support/fixtures';
import { createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

const HOUR_MS = 3_600_000;
const getInstant = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** `sendsTypedAt: false` sends the requests of version 1.0 of the app. */
async function createScenario({ sendsTypedAt = true } = {}) {
  const [owner, rider, otherRider] = await createFriends(app, 3);
  const vehicle = buildVehicle();
  expectSuccess(await owner.post('/vehicles', vehicle));
  const getTimes = (hours: number | null) => ({
    updatedAt: getInstant(hours ?? 0),
    priceTypedAt: sendsTypedAt ? (hours === null ? null : getInstant(hours)) : undefined,
  });
  const getVehicle = async () => (await owner.getBody('/vehicles')).vehicles[0];

  return {
    owner,
    getVehicle,
    getPrice: async (currency = 'USD') => findRememberedPrice(await getVehicle(), currency)?.price,
    logTrip: (price, { typedHours = 0, tripHours = typedHours ?? 0, ...overrides } = {}) =>
      createTrip(owner, [rider], {
        vehicleId: vehicle.id,
        price,
        tripAt: getInstant(tripHours),
        ...getTimes(typedHours),
        ...overrides,
      }),
    editParticipants: async (trip) =>
      expectSuccess(
        await editTrip(owner, trip, {
          participants: buildParticipants([owner], [otherRider]),
          ...getTimes(null),
        }),
      ),
    deleteTrip: async ({ id }) => expectSuccess(await owner.delete(`/trips/${id}`)),
    saveVehicle: async (changes, typedHours = 0) =>
      expectSuccess(
        await owner.patch(`/vehicles/${vehicle.id}`, {
          ...vehicle,
          ...changes,
          priceTypedAt: getTimes(typedHours).priceTypedAt,
        }),
      ),
  };
}

describe.each([{ sendsTypedAt: true }, { sendsTypedAt: false }])('with %o', (options) => {
  test('deleting a trip restores the earlier price', async () => {
    const { logTrip, deleteTrip, getPrice } = await createScenario(options);
    await logTrip(1.5, { typedHours: -1 });
    await deleteTrip(await logTrip(15));
    expect(await getPrice()).toBe(1.5);
  });

  test('editing participants does not replace a newer Garage price', async () => {
    const { logTrip, saveVehicle, editParticipants, getPrice } = await createScenario(options);
    const trip = await logTrip(1.7, { typedHours: -1 });
    await saveVehicle({ lastPrice: 1.95 });
    await editParticipants(trip);
    expect(await getPrice()).toBe(1.95);
  });

  test("editing participants keeps the trip's price", async () => {
    const { logTrip, editParticipants, getPrice } = await createScenario(options);
    await editParticipants(await logTrip(1.7, { typedHours: -1 }));
    expect(await getPrice()).toBe(1.7);
  });

  test('a trip now replaces the price of a trip dated tomorrow', async () => {
    const { logTrip, getPrice } = await createScenario(options);
    await logTrip(1.7, { typedHours: -1, tripHours: 24 });
    await logTrip(1.99);
    expect(await getPrice()).toBe(1.99);
  });

  test('a trip dated last week does not replace the price of a trip now', async () => {
    const { logTrip, getPrice } = await createScenario(options);
    await logTrip(1.6);
    await logTrip(1.4, { tripHours: -168 });
    expect(await getPrice()).toBe(1.6);
  });

  test('each currency has its own price', async () => {
    const { logTrip, getPrice } = await createScenario(options);
    await logTrip(3.3, { typedHours: -1 });
    await logTrip(4.9, { currency: 'CAD' });
    expect([await getPrice('USD'), await getPrice('CAD')]).toEqual([3.3, 4.9]);
  });

  test('lastPrice is the newest price in any currency', async () => {
    const { logTrip, getVehicle } = await createScenario(options);
    await logTrip(4.9, { currency: 'CAD' });
    await logTrip(3.3, { typedHours: -1 });
    expect(await getVehicle()).toMatchObject({ lastPrice: 4.9, lastPriceCurrency: 'CAD' });
  });

  test('a null lastPrice clears the price', async () => {
    const { logTrip, saveVehicle } = await createScenario(options);
    await logTrip(1.5, { typedHours: -1 });
    expect(await saveVehicle({ lastPrice: null })).toMatchObject({ lastPrice: null });
  });
});

test('a trip with priceTypedAt=null does not change the price', async () => {
  const { logTrip, saveVehicle, getPrice } = await createScenario();
  await saveVehicle({ lastPrice: 1.95 }, -1);
  await logTrip(1.5, { typedHours: null });
  expect(await getPrice()).toBe(1.95);
});

test('a draft whose price was typed before a Garage price does not replace it', async () => {
  const { logTrip, saveVehicle, getPrice } = await createScenario();
  await saveVehicle({ lastPrice: 1.95 }, -1);
  await logTrip(1.5, { typedHours: -2, tripHours: 0 });
  expect(await getPrice()).toBe(1.95);
});

test('a rename with priceTypedAt=null does not change the price', async () => {
  const { logTrip, saveVehicle } = await createScenario();
  await logTrip(1.95, { typedHours: -1 });
  const vehicle = await saveVehicle({ nickname: 'Van', lastPrice: 1.5 }, null);
  expect(vehicle).toMatchObject({ nickname: 'Van', lastPrice: 1.95 });
});

test('a Garage price that arrives late does not replace one typed after it', async () => {
  const { logTrip, saveVehicle } = await createScenario();
  await logTrip(1.95, { typedHours: -1 });
  expect(await saveVehicle({ lastPrice: 1.5 }, -2)).toMatchObject({ lastPrice: 1.95 });
});

test('a trip that moves to another vehicle no longer sets the price of the first', async () => {
  const { owner, logTrip, getPrice } = await createScenario();
  await logTrip(1.5, { typedHours: -2 });
  const trip = await logTrip(15, { typedHours: -1 });
  expectSuccess(await editTrip(owner, trip, { vehicleId: null, updatedAt: getInstant(0) }));
  expect(await getPrice()).toBe(1.5);
});

describe('with more records than a reply lists', () => {
  async function logManyTrips() {
    const scenario = await createScenario();
    await scenario.logTrip(4.9, { typedHours: -200, currency: 'CAD' });
    await scenario.logTrip(1.5, { typedHours: -100 });
    const trips = [];
    for (let index = PRICE_RECORD_LIMIT; index > 0; index--) {
      trips.push(await scenario.logTrip(2, { typedHours: -index }));
    }
    return { ...scenario, trips };
  }

  test('the limit applies to each currency', async () => {
    const { prices } = await (await logManyTrips()).getVehicle();
    expect(prices.map(({ price }) => price)).toEqual([4.9, ...Array(PRICE_RECORD_LIMIT).fill(2)]);
  });

  test('deleting the listed trips restores an older price', async () => {
    const { trips, deleteTrip, getPrice } = await logManyTrips();
    for (const trip of trips) await deleteTrip(trip);
    expect(await getPrice()).toBe(1.5);
  });
});
