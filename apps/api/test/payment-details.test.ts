import { LIMITS } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../src/db/schema';
import { useTestApp } from './support/app';
import { buildParticipants, createTrip, getLedgerEntry } from './support/fixtures';
import { createGroupOfStrangers, getMember, leaveGroup } from './support/groups';
import { subscribeToEvents } from './support/sockets';
import {
  addFriend,
  createFriends,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();
await app.listen({ host: '127.0.0.1', port: 0 });

const DETAILS = 'IBAN LI21 0881 0000 2324 013A A';

const saveDetails = async (user, paymentDetails: string | null = DETAILS) =>
  expectSuccess(await user.patch('/me', { paymentDetails }));

/** Two strangers, of whom `debtor` owes `creditor`. Both have payment details. */
async function createStrangersWithDebt() {
  const [creator, creditor] = await createFriends(app, 2);
  const debtor = await createUser(app, 'Dee');
  await addFriend(debtor, creator);
  await createTrip(creator, [], { participants: buildParticipants([creditor], [creator, debtor]) });
  for (const user of [creditor, debtor]) await saveDetails(user);
  return { creditor, debtor };
}

describe('PATCH /me', () => {
  test('stores trimmed payment details', async () => {
    const user = await createUser(app);
    await saveDetails(user, ` ${DETAILS} `);
    expect((await user.getBody('/me')).paymentDetails).toBe(DETAILS);
  });

  test.each([null, '', '  '])('removes them with %j', async (value) => {
    const user = await createUser(app);
    await saveDetails(user);
    expect((await saveDetails(user, value)).paymentDetails).toBeNull();
  });

  test('keeps them when another field changes', async () => {
    const user = await createUser(app);
    await saveDetails(user);
    expect((await user.patch('/me', { currency: 'EUR' })).body.paymentDetails).toBe(DETAILS);
  });

  test('refuses a text past the limit', async () => {
    const paymentDetails = 'x'.repeat(LIMITS.paymentDetailsLength + 1);
    const response = await (await createUser(app)).patch('/me', { paymentDetails });
    expectRefusal(response, 400, 'validation_failed');
  });

  test('announces them to a friend', async () => {
    const [a, b] = await createFriends(app, 2);
    const connection = await subscribeToEvents(app, b.token);
    await saveDetails(a);
    await connection.waitForEvent('ledger.changed');
  });
});

describe('payment details are', () => {
  test('shown to a friend', async () => {
    const [a, b] = await createFriends(app, 2);
    await saveDetails(a);
    expect((await getLedgerEntry(b, a)).paymentDetails).toBe(DETAILS);
  });

  test('shown to a stranger who owes the user', async () => {
    const { creditor, debtor } = await createStrangersWithDebt();
    expect((await getLedgerEntry(debtor, creditor)).paymentDetails).toBe(DETAILS);
  });

  test('hidden from a stranger whom the user owes', async () => {
    const { creditor, debtor } = await createStrangersWithDebt();
    expect((await getLedgerEntry(creditor, debtor)).paymentDetails).toBeNull();
  });

  test('shown to a fellow member', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    await saveDetails(members[0]);
    expect((await getMember(members[1], group, members[0])).paymentDetails).toBe(DETAILS);
  });

  test('hidden from a former member', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    await saveDetails(members[0]);
    await leaveGroup(members[1], group);
    expect(JSON.stringify(await members[1].getBody('/ledger'))).not.toContain(DETAILS);
  });

  test('erased with the account', async () => {
    const { creditor } = await createStrangersWithDebt();
    expectSuccess(await creditor.delete('/me'));
    const [row] = await app.db.select().from(users).where(eq(users.id, creditor.id));
    expect(row.paymentDetails).toBeNull();
  });
});
