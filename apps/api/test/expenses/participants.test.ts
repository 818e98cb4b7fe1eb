import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import {
  buildExpense,
  createExpense,
  createGroupGuest,
  createGroupPayment,
  getMember,
  getNets,
  leaveGroup,
} from '../support/groups';
import { createIdempotencyHeader, expectRefusal, expectSuccess } from '../support/users';
import { buildShares, createRoadTrip, createSharedExpense, getOwnTotals } from './fixtures';

const app = await useTestApp();

describe('declining', () => {
  test('passes the share and its spend to the creator, once, who is told', async () => {
    const { a, c, url, readNets } = await createSharedExpense(app);
    expectSuccess(await c.post(`${url}/decline`));
    expect(expectSuccess(await c.post(`${url}/decline`)).declinedUserIds).toEqual([c.id]);

    expect(await readNets()).toEqual([300, -300, 0, 0]);
    expect((await getOwnTotals(c)).spendCents).toBe(0);
    expect((await getOwnTotals(a)).spendCents).toBe(600);
    expect((await a.getBody('/notifications')).items[0]).toMatchObject({
      type: 'expense_declined',
      changes: [{ currency: 'EUR', netCents: -300 }],
    });
  });

  test('by the payer passes the payment too', async () => {
    const { group, a, b, c, readNets } = await createRoadTrip(app);
    const input = buildExpense(group, b, [c], 500);
    expectSuccess(await a.post('/expenses', input));
    expectSuccess(await b.post(`/expenses/${input.id}/decline`));
    expect(await readNets()).toEqual([500, 0, -500, 0]);
  });

  test('can be taken back, and a retried decline does not undo that', async () => {
    const { c, url, readNets } = await createSharedExpense(app);
    const headers = createIdempotencyHeader();
    expectSuccess(await c.post(`${url}/decline`, undefined, headers));
    expectSuccess(await c.delete(`${url}/decline`));
    expectSuccess(await c.post(`${url}/decline`, undefined, headers));
    expect(await readNets()).toEqual([600, -300, -300, 0]);
  });

  test('outlives an edit while the user stays on the expense, and no longer', async () => {
    const { a, b, c, url, editExpense, readNets } = await createSharedExpense(app);
    expectSuccess(await c.post(`${url}/decline`));
    expectSuccess(await editExpense({ amountCents: 1800 }));
    expect(await readNets()).toEqual([600, -600, 0, 0]);

    const edited = expectSuccess(await editExpense({ shares: buildShares([a, b]) }));
    expect(edited.declinedUserIds).toEqual([]);
  });

  test('is refused for the creator, a member who is not on it, and a deleted expense', async () => {
    const { a, c, d, url } = await createSharedExpense(app);
    expectRefusal(await a.post(`${url}/decline`), 400, 'validation_failed');
    expectRefusal(await d.post(`${url}/decline`), 404, 'not_found');
    expectSuccess(await a.delete(url));
    expectRefusal(await c.post(`${url}/decline`), 409, 'expense_deleted');
  });

  test('lists a creator who has left again, without access', async () => {
    const { group, a, b } = await createRoadTrip(app);
    const url = `/expenses/${(await createExpense(group, b, [a], 500)).id}`;
    await createGroupPayment(group, a, b, 500);
    await leaveGroup(b, group);
    expectSuccess(await a.post(`${url}/decline`));

    expect(await getMember(a, group, b)).toMatchObject({ isFormer: true, netCents: -500 });
    expectRefusal(await b.get(url), 404, 'not_found');
  });
});

describe('a user whom a participant has blocked', () => {
  async function createBlockedExpense() {
    const shared = await createSharedExpense(app);
    expectSuccess(await shared.c.post('/blocks', { userId: shared.a.id }));
    return shared;
  }

  test('cannot name them in a new expense', async () => {
    const { group, a, c } = await createBlockedExpense();
    for (const input of [buildExpense(group, a, [c], 100), buildExpense(group, c, [a], 100)]) {
      expectRefusal(await a.post('/expenses', input), 409, 'not_group_member');
    }
  });

  test('can lower their share but not raise it', async () => {
    const { editExpense } = await createBlockedExpense();
    expectRefusal(await editExpense({ amountCents: 1200 }), 409, 'not_group_member');
    expectSuccess(await editExpense({ amountCents: 600 }));
  });

  test('cannot clear their decline by taking them off and adding them again', async () => {
    const { a, b, c, url, editExpense } = await createBlockedExpense();
    expectSuccess(await c.post(`${url}/decline`));
    expectSuccess(await editExpense({ shares: buildShares([a, b]) }));
    expectRefusal(await editExpense({}), 409, 'not_group_member');
  });
});

describe('a claimed guest', () => {
  async function createRoadTripWithGuest() {
    const roadTrip = await createRoadTrip(app);
    const guest = await createGroupGuest(roadTrip.a, roadTrip.group);
    async function claimGuest(claimant) {
      const { code } = expectSuccess(await roadTrip.a.post(`/guests/${guest.id}/claim-code`));
      expectSuccess(await claimant.post('/guests/claim', { code }));
    }
    return { ...roadTrip, guest, claimGuest };
  }

  test('merges into the share and the spend of the claimant, and moves no other net', async () => {
    const { group, a, b, c, guest, claimGuest } = await createRoadTripWithGuest();
    const { id } = await createExpense(group, a, [a, b, c, guest], 1003);
    const [netA, netB, netC, guestNet] = await getNets(a, group, [a, b, c, guest]);
    await claimGuest(b);

    expect(await getNets(a, group, [a, b, c])).toEqual([netA, netB + guestNet, netC]);
    expect((await getOwnTotals(b)).spendCents).toBe(-(netB + guestNet));
    const { splitMode, shares } = await b.getBody(`/expenses/${id}`);
    expect([splitMode, shares.map(({ weight }) => weight)]).toEqual(['shares', [1, 2, 1]]);
  });

  test('stands for the claimant in a create that was queued before the claim', async () => {
    const { group, a, b, guest, claimGuest, readNets } = await createRoadTripWithGuest();
    await claimGuest(b);
    const input = buildExpense(group, guest, [a, guest], 1000);
    expect(expectSuccess(await a.post('/expenses', input)).payerId).toBe(b.id);
    expect(await readNets()).toEqual([-500, 500, 0, 0]);
  });

  test("keeps the claimant's decline in an edit that was queued before the claim", async () => {
    const { group, a, b, guest, claimGuest, readNets } = await createRoadTripWithGuest();
    const input = await createExpense(group, a, [a, guest], 1000);
    await claimGuest(b);
    expectSuccess(await b.post(`/expenses/${input.id}/decline`));
    expectSuccess(await a.patch(`/expenses/${input.id}`, { ...input, amountCents: 2000 }));
    expect(await readNets()).toEqual([0, 0, 0, 0]);
  });
});
