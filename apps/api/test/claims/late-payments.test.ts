import { LIMITS } from '@pitsplit/shared';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema';
import { useTestApp } from '../support/app';
import { buildSettlement, createTrip, getBalances } from '../support/fixtures';
import {
  createGroupGuest,
  createGroupOfStrangers,
  joinGroup,
  sendGroupPayment,
} from '../support/groups';
import { blockUser } from '../support/notifications';
import {
  createFriends,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';
import { claimGuest } from './requests';

const app = await useTestApp();

async function backdateClaim(guest) {
  const guestRemovedAt = sql`now() - make_interval(days => ${LIMITS.settlementVoidDays + 1})`;
  await app.db.update(users).set({ guestRemovedAt }).where(eq(users.id, guest.id));
}

describe("a claimed guest's former owner", () => {
  /** `friend` owes `claimant` 6.00 for a trip on which the guest never was. */
  async function createScenario() {
    const [owner, friend, claimant] = await createFriends(app, 3);
    const guest = await createGuest(owner);
    await claimGuest(claimant, owner, guest);
    await createTrip(claimant, [friend]);
    const payGuest = (amountCents: number, overrides = {}) =>
      owner.post('/settlements', buildSettlement(friend, guest, amountCents, overrides));
    return { owner, friend, claimant, guest, payGuest };
  }

  test('cannot record a payment between the claimant and a third user long after the claim', async () => {
    const { friend, claimant, guest, payGuest } = await createScenario();
    await backdateClaim(guest);
    expectRefusal(await payGuest(600), 404, 'not_found');
    expect(await getBalances(claimant, friend)).toEqual({ USD: 600 });
  });

  test('cannot record one once the claimant has blocked them', async () => {
    const { owner, claimant, payGuest } = await createScenario();
    await blockUser(claimant, owner);
    expectRefusal(await payGuest(600), 404, 'not_found');
  });

  test('cannot open a debt between the two by an overpayment', async () => {
    const { payGuest } = await createScenario();
    expectRefusal(await payGuest(5000, { allowOverpayment: true }), 409, 'overpayment');
  });

  test('records their own payment to the guest at any time', async () => {
    const { owner, claimant, guest } = await createScenario();
    await createTrip(claimant, [owner]);
    await backdateClaim(guest);
    expectSuccess(await owner.post('/settlements', buildSettlement(owner, guest, 600)));
    expect(await getBalances(claimant, owner)).toEqual({});
  });
});

test('a third member cannot record a payment for a claimant long after the claim', async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [a, b] = members;
  const guest = await createGroupGuest(a, group);
  await joinGroup(await createUser(app), group, { guestId: guest.id });
  await backdateClaim(guest);
  expectRefusal(await sendGroupPayment(a, group, b, guest, 500), 404, 'not_found');
});
