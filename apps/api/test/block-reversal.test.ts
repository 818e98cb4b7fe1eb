import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { settlements } from '../src/db/schema';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  buildSettlement,
  buildTrip,
  createTrip,
  editTrip,
  getBalances,
} from './support/fixtures';
import {
  buildGroup,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupPayment,
  createGroupTrip,
  getNets,
  leaveGroup,
  sendGroupPayment,
} from './support/groups';
import { blockUser, listNotifications } from './support/notifications';
import {
  addFriend,
  createFriends,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const blockAndReverse = (user, other) => blockUser(user, other, { reverseEntries: true });
const previewReversal = (user, other) => user.getBody(`/blocks/${other.id}/reversal`);

/** Sends a payment of any amount as `recorder`, who has seen every earlier one. */
async function sendPayment(recorder, payer, payee, amountCents: number) {
  const { changeSequence: ledgerSequence } = await recorder.getBody('/ledger');
  const options = { ledgerSequence, allowOverpayment: true };
  return recorder.post('/settlements', buildSettlement(payer, payee, amountCents, options));
}

const recordPayment = async (...parameters: Parameters<typeof sendPayment>) =>
  expectSuccess(await sendPayment(...parameters));

async function listOpenBalances(user) {
  const { entries, groups } = await user.getBody('/ledger');
  return [...entries.flatMap(({ balances }) => balances), ...groups];
}

/** A stranger who has put debts on `user` by trips, an overpayment and a guest. */
async function createImposedDebt() {
  const [user, stranger] = [await createUser(app), await createUser(app, 'Stranger')];
  await addFriend(stranger, user);
  const guest = await createGuest(stranger);
  const trip = await createTrip(stranger, [user]);
  await createTrip(stranger, [user], { currency: 'EUR' });
  await createTrip(stranger, [], { participants: buildParticipants([guest], [stranger, user]) });
  await recordPayment(stranger, user, guest, 100);
  const payment = await recordPayment(stranger, stranger, user, 5000);
  return { user, stranger, guest, trip, payment };
}

describe('the preview', () => {
  test('counts the entries and gives their effect', async () => {
    const { user, stranger } = await createImposedDebt();
    const { changes, ...reversal } = await previewReversal(user, stranger);
    expect(reversal).toEqual({
      tripCount: 3,
      expenseCount: 0,
      settlementCount: 2,
      groupCount: 0,
      remainingBalances: [],
    });
    expect(changes.toSorted((a, b) => a.netCents - b.netCents)).toEqual([
      { currency: 'EUR', netCents: 600 },
      { currency: 'USD', netCents: 5900 },
    ]);
  });

  test('gives the balance that the caller’s own trips leave', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], { price: 1 });
    await createTrip(b, [a]);
    const { remainingBalances } = await previewReversal(a, b);
    await blockAndReverse(a, b);
    expect(remainingBalances).toEqual([{ currency: 'USD', netCents: 400 }]);
    expect(await getBalances(a, b)).toEqual({ USD: 400 });
  });

  test('is refused for an unrelated account', async () => {
    const [a, b] = [await createUser(app), await createUser(app)];
    expectRefusal(await a.get(`/blocks/${b.id}/reversal`), 404, 'not_found');
  });
});

describe('a block with reverseEntries', () => {
  test('clears every debt that a stranger imposed', async () => {
    const { user, stranger } = await createImposedDebt();
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(user)).toEqual([]);
  });

  test('clears a debt made by paying for a trip and then deleting it', async () => {
    const [user, stranger] = await createFriends(app, 2);
    const participants = buildParticipants([user], [stranger]);
    const { id } = await createTrip(stranger, [], { participants });
    await recordPayment(stranger, stranger, user, 600);
    expectSuccess(await stranger.delete(`/trips/${id}`));
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(user)).toEqual([]);
  });

  test('clears the debt when the stranger blocked first', async () => {
    const { user, stranger } = await createImposedDebt();
    await blockUser(stranger, user);
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(user)).toEqual([]);
  });

  test('moves no third party’s total', async () => {
    const [user, stranger, driver] = await createFriends(app, 3);
    await createTrip(stranger, [], { participants: buildParticipants([driver], [stranger, user]) });
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(driver)).toEqual([{ currency: 'USD', netCents: 800 }]);
  });

  test('keeps the repayment of a real debt', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    await recordPayment(b, b, a, 600);
    await blockAndReverse(a, b);
    expect(await getBalances(a, b)).toEqual({});
  });

  test('keeps a payment that is past the void period', async () => {
    const [a, b] = await createFriends(app, 2);
    const { id } = await recordPayment(b, b, a, 600);
    const createdAt = new Date('2025-01-01');
    await app.db.update(settlements).set({ createdAt }).where(eq(settlements.id, id));
    expect((await previewReversal(a, b)).settlementCount).toBe(0);
  });
});

describe('in a group', () => {
  /** The stranger puts `user` in their group, and logs a trip, an expense and an advance there. */
  async function createImposedGroupDebt() {
    const [user, stranger] = await createFriends(app, 2);
    const group = await createGroup(stranger, [], { memberIds: [user.id] });
    await createGroupTrip(group, stranger, [user]);
    await createExpense(group, stranger, [user], 5000);
    await createGroupPayment(group, stranger, user, 700);
    return { user, stranger, group };
  }

  test('the preview counts the entries and gives their effect', async () => {
    const { user, stranger } = await createImposedGroupDebt();
    expect(await previewReversal(user, stranger)).toMatchObject({
      tripCount: 1,
      expenseCount: 1,
      settlementCount: 1,
      groupCount: 1,
      changes: [{ currency: 'USD', netCents: 6300 }],
    });
  });

  test('the user leaves the stranger’s group at zero', async () => {
    const { user, stranger } = await createImposedGroupDebt();
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(user)).toEqual([]);
  });

  test('a stranger who has blocked the user first cannot prevent it', async () => {
    const { user, stranger } = await createImposedGroupDebt();
    await blockUser(stranger, user);
    await blockAndReverse(user, stranger);
    expect(await listOpenBalances(user)).toEqual([]);
  });

  test('a stranger who has left the group cannot prevent it', async () => {
    const { user, stranger, group } = await createImposedGroupDebt();
    const guest = await createGroupGuest(stranger, group);
    expectSuccess(await sendGroupPayment(stranger, group, guest, stranger, 6300));
    await leaveGroup(stranger, group);
    await blockAndReverse(user, stranger);
    expect(await getNets(user, group, [user])).toEqual([0]);
  });

  test('the user stays in their own group, with the entries of others', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const group = await createGroup(a, [b, c]);
    await createGroupTrip(group, b, [a]);
    await createExpense(group, c, [a], 250);
    await blockAndReverse(a, b);
    expect(await getNets(a, group, [a, b, c])).toEqual([-250, 0, 250]);
  });

  test('the repayment of a real debt stays', async () => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b]);
    await createGroupTrip(group, a, [b]);
    await createGroupPayment(group, b, a, 600);
    await blockAndReverse(a, b);
    expect(await getNets(a, group, [a, b])).toEqual([0, 0]);
  });
});

describe('after the block, the user stays at zero and gets no item when the stranger', () => {
  const ATTEMPTS = {
    'enters their code': ({ user, stranger }) =>
      stranger.post('/friends', { code: user.inviteCode }),
    'adds them as a contact': ({ user, stranger }) => stranger.post(`/friends/${user.id}`),
    'tags them': ({ user, stranger }) => stranger.post('/trips', buildTrip(stranger, [user])),
    'raises a price': ({ stranger, trip }) => editTrip(stranger, trip, { price: 9 }),
    'makes them the driver': ({ user, stranger, trip }) =>
      editTrip(stranger, trip, { participants: buildParticipants([user], [stranger]) }),
    'makes them pay a toll': ({ user, stranger, trip }) =>
      editTrip(stranger, trip, {
        extraCosts: [{ kind: 'toll', amountCents: 900, payerId: user.id }],
      }),
    'drops them and adds them again': async ({ stranger, guest, trip }) => {
      await editTrip(stranger, trip, { participants: buildParticipants([stranger], [guest]) });
      await editTrip(stranger, trip, {});
    },
    'deletes a trip': ({ stranger, trip }) => stranger.delete(`/trips/${trip.id}`),
    'takes back their decline': ({ stranger, trip }) =>
      stranger.delete(`/trips/${trip.id}/decline`),
    'overpays them': ({ user, stranger }) => sendPayment(stranger, stranger, user, 700),
    'records an overpayment by them': ({ user, stranger }) =>
      sendPayment(stranger, user, stranger, 700),
    'has a guest overpay them': ({ user, stranger, guest }) =>
      sendPayment(stranger, guest, user, 700),
    'records their overpayment of a guest': ({ user, stranger, guest }) =>
      sendPayment(stranger, user, guest, 700),
    'voids a payment again': ({ stranger, payment }) =>
      stranger.post(`/settlements/${payment.id}/void`),
    'creates a group with them': ({ user, stranger }) =>
      stranger.post('/groups', buildGroup({ memberIds: [user.id] })),
    'adds them to a group': async ({ user, stranger }) =>
      stranger.post(`/groups/${(await createGroup(stranger)).id}/members`, { userId: user.id }),
    'moves a trip into a group': async ({ stranger, trip }) =>
      editTrip(stranger, trip, { groupId: (await createGroup(stranger)).id }),
    'creates a guest with their id': ({ user, stranger }) =>
      stranger.post('/guests', { id: user.id, displayName: 'Ace' }),
    'has a guest drive them': ({ user, stranger, guest, trip }) =>
      stranger.post('/trips', {
        ...trip,
        id: randomUUID(),
        participants: buildParticipants([guest], [stranger, user]),
      }),
    'lets a second account claim the guest': async ({ stranger, guest }) => {
      const { code } = expectSuccess(await stranger.post(`/guests/${guest.id}/claim-code`));
      await (await createUser(app, 'Twin')).post('/guests/claim', { code });
    },
    'blocks them back': ({ user, stranger }) => blockAndReverse(stranger, user),
  };

  test.each(Object.entries(ATTEMPTS))('%s', async (_title, sendAttempt) => {
    const scenario = await createImposedDebt();
    const { user, stranger } = scenario;
    await blockAndReverse(user, stranger);
    const items = await listNotifications(user);

    await sendAttempt(scenario);

    expect(await listOpenBalances(user)).toEqual([]);
    expect((await listNotifications(user)).map(({ id }) => id)).toEqual(items.map(({ id }) => id));
  });
});

test('a blocked user cannot reopen a debt that the blocker marked paid by blocking back', async () => {
  const [user, stranger] = await createFriends(app, 2);
  await createTrip(stranger, [user]);
  await recordPayment(user, user, stranger, 600);
  await blockUser(user, stranger);
  await blockAndReverse(stranger, user);
  expect(await listOpenBalances(user)).toEqual([]);
});

test('nothing that the stranger can read names the block', async () => {
  const { user, stranger } = await createImposedDebt();
  await blockAndReverse(user, stranger);
  const urls = ['/ledger', '/notifications', '/blocks', `/ledger/${user.id}/activity`];
  for (const url of urls) {
    const body = JSON.stringify(await stranger.getBody(url));
    expect(body.replaceAll('"isBlocked":false', '')).not.toMatch(/block/i);
  }
});
