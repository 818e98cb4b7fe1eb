import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildTrip, buildVehicle, getBalances, VEHICLE_SNAPSHOT } from './support/fixtures';
import { createFriends, createUser, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

describe('prices', () => {
  test('a trip stores a price with four decimals', async () => {
    const [a, b] = await createFriends(app, 2);
    const { id } = expectSuccess(await a.post('/trips', buildTrip(a, [b], { price: 0.2486 })));
    expect(await b.getBody(`/trips/${id}`)).toMatchObject({ price: 0.2486, totalCost: 199 });
  });

  test("a vehicle remembers its currency's highest price", async () => {
    const user = await createUser(app);
    const price = { lastPrice: 999_999.99, lastPriceCurrency: 'LBP' };
    expectSuccess(await user.post('/vehicles', buildVehicle(price)));
    expect((await user.getBody('/vehicles')).vehicles).toMatchObject([price]);
  });

  test('a three-decimal currency is split in thousandths', async () => {
    const [a, b] = await createFriends(app, 2);
    expectSuccess(await a.post('/trips', buildTrip(a, [b], { price: 0.105, currency: 'KWD' })));
    expect(await getBalances(a, b)).toEqual({ KWD: 420 });
  });
});

describe('names', async () => {
  const [a, b] = await createFriends(app, 2);

  test.each([
    ['श्रीकृष्ण चतुर्वेदी', 'श्रीकृष्ण चतुर्वेदी'],
    ['\u202aAna\u200b\u202c', 'Ana'],
  ])('%j is stored as %j', async (typedName, displayName) => {
    expect(expectSuccess(await a.patch('/me', { displayName: typedName }))).toMatchObject({
      displayName,
    });
  });

  test.each(['\u2062\u200b', 'Retired Player', `a${'\u0301'.repeat(200)}`])(
    '%j is refused for an account and for a guest',
    async (displayName) => {
      expectRefusal(await a.patch('/me', { displayName }), 400, 'validation_failed');
      const guest = { id: randomUUID(), displayName };
      expectRefusal(await a.post('/guests', guest), 400, 'validation_failed');
    },
  );

  test("a trip keeps a stored vehicle's invisible nickname", async () => {
    const vehicleSnapshot = { ...VEHICLE_SNAPSHOT, nickname: '\u2062' };
    const trip = expectSuccess(await a.post('/trips', buildTrip(a, [b], { vehicleSnapshot })));
    expect(trip.vehicleSnapshot).toEqual(vehicleSnapshot);
  });
});
