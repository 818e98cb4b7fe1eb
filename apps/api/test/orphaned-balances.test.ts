import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildParticipants, createTrip } from './support/fixtures';
import { createFriends, createGuest, expectSuccess } from './support/users';

// No one can read or settle a balance between two deleted accounts. A guest's owner can.

const app = await useTestApp();

async function createTripWithDeletedDriver() {
  const [creator, driver] = await createFriends(app, 2);
  const guest = await createGuest(creator);
  const participants = buildParticipants([driver], [creator, guest]);
  const trip = await createTrip(creator, [], { participants });
  expectSuccess(await driver.delete('/me'));
  return { creator, guest, trip };
}

test("a guest can be removed after a deleted driver's trip is deleted", async () => {
  const { creator, guest, trip } = await createTripWithDeletedDriver();
  expectSuccess(await creator.delete(`/trips/${trip.id}`));
  expectSuccess(await creator.delete(`/guests/${guest.id}`));
});

test('deleting a trip writes no ledger row between two deleted accounts', async () => {
  const [creator, driver, rider] = await createFriends(app, 3);
  const participants = buildParticipants([driver], [creator, rider]);
  const trip = await createTrip(creator, [], { participants });
  for (const user of [driver, rider]) expectSuccess(await user.delete('/me'));
  expectSuccess(await creator.delete(`/trips/${trip.id}`));

  for (const table of ['balances', 'pair_trip_counts']) {
    const query = `select * from ${table} where user_a = $1 and user_b = $2`;
    expect(await queryRows(app, query, [driver.id, rider.id])).toEqual([]);
  }
});
