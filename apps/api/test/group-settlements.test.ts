import { CURRENCIES, LIMITS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { createSettlement, createTrip } from './support/fixtures';
import {
  buildGroupPayment,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  getNets,
  joinGroup,
  sendGroupPayment,
} from './support/groups';
import {
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const voidPayment = (user, { id }) => user.post(`/settlements/${id}/void`);

/** Three strangers, of whom `b` owes and `a` is owed 50.00. */
async function createScenario() {
  const {
    group,
    members: [a, b, c],
  } = await createGroupOfStrangers(app, 3);
  await createExpense(group, a, [b], 5000);
  return { group, a, b, c, readNets: () => getNets(c, group, [a, b, c]) };
}

describe('recording', () => {
  test('any amount between any two members is an advance', async () => {
    const { group, a, c, readNets } = await createScenario();
    await createGroupPayment(group, a, c, 7000);
    expect(await readNets()).toEqual([12_000, -5000, -7000]);
  });

  test('an advance above the highest amount is refused', async () => {
    const { group, a, c } = await createScenario();
    const amountCents = CURRENCIES.USD.maxAmountCents + 1;
    expectRefusal(await sendGroupPayment(a, group, a, c, amountCents), 409, 'overpayment');
  });

  test("another currency than the group's is refused", async () => {
    const { group, a, b } = await createScenario();
    const input = buildGroupPayment(group, b, a, 100, { currency: 'EUR' });
    expectRefusal(await b.post('/settlements', input), 400, 'validation_failed');
  });

  test('a party who is no member is refused', async () => {
    const { group, a } = await createScenario();
    expectRefusal(
      await sendGroupPayment(a, group, a, await createUser(app), 100),
      409,
      'not_group_member',
    );
  });

  test('a third member cannot record for two accounts', async () => {
    const { group, a, b, c } = await createScenario();
    expectRefusal(await sendGroupPayment(c, group, b, a, 100), 404, 'not_found');
  });

  test('any member records for a guest, and the reply names all three', async () => {
    const { group, a, c } = await createScenario();
    const guest = await createGroupGuest(a, group);
    const { users } = expectSuccess(await sendGroupPayment(c, group, guest, a, 100));
    expect(users.map(({ id }) => id)).toEqual([guest.id, a.id, c.id].sort());
  });

  test('a deleted account can still be marked paid', async () => {
    const { group, a, b, readNets } = await createScenario();
    expectSuccess(await b.delete('/me'));
    expectSuccess(await sendGroupPayment(a, group, b, a, 5000));
    expect(await readNets()).toEqual([0, 0, 0]);
  });

  test('any member records between two deleted accounts', async () => {
    const { group, a, b, c, readNets } = await createScenario();
    for (const user of [a, b]) expectSuccess(await user.delete('/me'));
    expectSuccess(await sendGroupPayment(c, group, b, a, 5000));
    expect(await readNets()).toEqual([0, 0, 0]);
  });

  test('a payment that names a claimed guest applies to the claimant', async () => {
    const { group, a, c } = await createScenario();
    const [guest, claimant] = [await createGroupGuest(a, group), await createUser(app)];
    await joinGroup(claimant, group, { guestId: guest.id });
    expectSuccess(await sendGroupPayment(c, group, guest, a, 100));
    expect(await getNets(a, group, [a, claimant, guest])).toEqual([4900, 100, undefined]);
  });

  test.each([
    ['by id', undefined],
    ['by key', createIdempotencyHeader()],
  ])('a repeat %s counts once', async (_name, header) => {
    const { group, a, b, readNets } = await createScenario();
    const input = buildGroupPayment(group, b, a, 2000);
    expect(await b.post('/settlements', input, header)).toEqual(
      await b.post('/settlements', input, header),
    );
    expect(await readNets()).toEqual([3000, -3000, 0]);
  });

  test('only the other party is notified, with the change to their net', async () => {
    const { group, a, b, c } = await createScenario();
    await createGroupPayment(group, b, a, 2000);
    expect((await a.getBody('/notifications')).items[0]).toMatchObject({
      type: 'settlement_recorded',
      changes: [{ currency: 'USD', netCents: -2000 }],
    });
    expect((await c.getBody('/notifications')).items).toEqual([]);
  });
});

describe('the second-payment check', () => {
  test('both recording 20.00 of 50.00 at once leaves 30.00', async () => {
    const { group, a, b, readNets } = await createScenario();
    const responses = await Promise.all(
      [a, b].map((user) => user.post('/settlements', buildGroupPayment(group, b, a, 2000))),
    );
    expect(responses.map(({ body }) => body.code).sort()).toEqual(['newer_settlement', undefined]);
    expect(await readNets()).toEqual([3000, -3000, 0]);
  });

  test('a payment that names the previous one passes', async () => {
    const { group, a, b } = await createScenario();
    const { id: lastSettlementId } = await createGroupPayment(group, b, a, 2000);
    expectSuccess(
      await a.post('/settlements', buildGroupPayment(group, b, a, 2000, { lastSettlementId })),
    );
  });

  test('each group, and the pair outside groups, is checked on its own', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    for (const group of [await createGroup(a, [b]), await createGroup(a, [b])]) {
      expectSuccess(await a.post('/settlements', buildGroupPayment(group, b, a, 100)));
    }
    await createSettlement(b, a, 100);
  });
});

describe('voiding', () => {
  test('either party restores the nets', async () => {
    const { group, a, b, readNets } = await createScenario();
    for (const user of [a, b])
      expectSuccess(await voidPayment(user, await createGroupPayment(group, b, a, 2000)));
    expect(await readNets()).toEqual([5000, -5000, 0]);
  });

  test("a third member voids only a guest's payment", async () => {
    const { group, a, b, c } = await createScenario();
    const guest = await createGroupGuest(a, group);
    expectRefusal(
      await voidPayment(c, await createGroupPayment(group, b, a, 100)),
      409,
      'void_unavailable',
    );
    expectSuccess(await voidPayment(c, await createGroupPayment(group, b, guest, 100)));
  });

  test('is refused after the void period', async () => {
    const { group, a, b } = await createScenario();
    const payment = await createGroupPayment(group, b, a, 100);
    await queryRows(
      app,
      'update settlements set created_at = now() - make_interval(days => $2) where id = $1',
      [payment.id, LIMITS.settlementVoidDays + 1],
    );
    expectRefusal(await voidPayment(a, payment), 409, 'void_unavailable');
  });

  test('is refused once a party is deleted', async () => {
    const { group, a, b } = await createScenario();
    const payment = await createGroupPayment(group, b, a, 100);
    expectSuccess(await b.delete('/me'));
    expectRefusal(await voidPayment(a, payment), 409, 'void_unavailable');
  });

  test("does not depend on a third member's account", async () => {
    const { group, a, b, c } = await createScenario();
    const payment = await createGroupPayment(group, b, a, 100);
    expectSuccess(await c.delete('/me'));
    expectSuccess(await voidPayment(a, payment));
  });
});

describe('a member whom a party has blocked', () => {
  async function createBlockedScenario() {
    const scenario = await createScenario();
    const payment = await createGroupPayment(scenario.group, scenario.b, scenario.a, 1000);
    expectSuccess(await scenario.b.post('/blocks', { userId: scenario.a.id }));
    return { ...scenario, payment };
  }

  test("can record the blocker's payment, up to the blocker's debt", async () => {
    const { group, a, b } = await createBlockedScenario();
    expectRefusal(await sendGroupPayment(a, group, b, a, 4001), 409, 'overpayment');
    expectSuccess(await sendGroupPayment(a, group, b, a, 4000));
  });

  test('cannot record a payment to the blocker, for a guest either', async () => {
    const { group, a, b } = await createBlockedScenario();
    for (const payer of [a, await createGroupGuest(a, group)]) {
      expectRefusal(await sendGroupPayment(a, group, payer, b, 100), 409, 'overpayment');
    }
  });

  test("cannot void the blocker's payment", async () => {
    const { a, payment } = await createBlockedScenario();
    expectRefusal(await voidPayment(a, payment), 409, 'void_unavailable');
  });
});
