import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  createSettlement,
  createTrip,
  editTrip,
  getBalances,
} from './support/fixtures';
import {
  addFriend,
  createFriends,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

/** `a` logs a trip with `b`, they settle it, and `b` unfriends `a`. Only `a` knows `stranger`. */
async function createSettledTrip(role: 'driver' | 'rider') {
  const [a, b] = await createFriends(app, 2);
  const stranger = await createUser(app);
  await addFriend(a, stranger);
  const [driver, rider] = role === 'driver' ? [b, a] : [a, b];
  const input = await createTrip(a, [], { participants: buildParticipants([driver], [rider]) });
  await createSettlement(rider, driver, 600);
  expectSuccess(await b.delete(`/friends/${a.id}`));
  return { a, b, stranger, input };
}

const expectFormerFriendRefusal = (response) =>
  expectRefusal(response, 409, 'former_friend_debt_increase');

describe('a trip that a former friend drove', () => {
  test('cannot be deleted', async () => {
    const { a, input } = await createSettledTrip('driver');
    expectFormerFriendRefusal(await a.delete(`/trips/${input.id}`));
  });

  test('cannot be edited to drop them', async () => {
    const { a, stranger, input } = await createSettledTrip('driver');
    const participants = buildParticipants([a], [stranger]);
    expectFormerFriendRefusal(await editTrip(a, input, { participants }));
  });

  test('can be relabelled', async () => {
    const { a, input } = await createSettledTrip('driver');
    expectSuccess(await editTrip(a, input, { destLabel: 'Steg' }));
  });

  test('can be deleted once they are a friend again', async () => {
    const { a, b, input } = await createSettledTrip('driver');
    await addFriend(a, b);
    expectSuccess(await a.delete(`/trips/${input.id}`));
  });

  test('can be deleted once their account is deleted', async () => {
    const { a, b, input } = await createSettledTrip('driver');
    await b.delete('/me');
    expectSuccess(await a.delete(`/trips/${input.id}`));
  });
});

describe('a trip that a former friend rode on', () => {
  test('cannot make them owe a stranger', async () => {
    const { a, b, stranger, input } = await createSettledTrip('rider');
    const participants = buildParticipants([stranger], [a, b]);
    expectFormerFriendRefusal(await editTrip(a, input, { participants }));
  });

  test('cannot add to their distance', async () => {
    const { a, input } = await createSettledTrip('rider');
    const changes = { oneWayKm: 5000, fuelCostOverrideCents: 1200 };
    expectFormerFriendRefusal(await editTrip(a, input, changes));
  });

  test('can be deleted in their favour', async () => {
    const { a, b, input } = await createSettledTrip('rider');
    expectSuccess(await a.delete(`/trips/${input.id}`));
    expect(await getBalances(b, a)).toEqual({ USD: 600 });
  });
});

describe('a trip with a removed guest', () => {
  async function createTripWithRemovedGuest() {
    const owner = await createUser(app);
    const guest = await createGuest(owner);
    const input = await createTrip(owner, [guest]);
    await createSettlement(guest, owner, 600);
    expectSuccess(await owner.delete(`/guests/${guest.id}`));
    return { owner, input };
  }

  test("cannot raise the guest's debt", async () => {
    const { owner, input } = await createTripWithRemovedGuest();
    expectFormerFriendRefusal(await editTrip(owner, input, { price: 2 }));
  });

  test('can be lengthened at the same cost', async () => {
    const { owner, input } = await createTripWithRemovedGuest();
    expectSuccess(await editTrip(owner, input, { oneWayKm: 60, fuelCostOverrideCents: 1200 }));
  });
});
