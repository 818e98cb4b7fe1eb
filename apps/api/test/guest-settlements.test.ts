import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  buildSettlement,
  createSettlement,
  createTrip,
  getBalances,
  getLedgerEntry,
} from './support/fixtures';
import {
  createFriends,
  createGuest,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

/** The owner and their guest each owe `driver` 4.00. */
async function createScenario() {
  const [owner, driver] = await createFriends(app, 2);
  const guest = await createGuest(owner);
  await createTrip(owner, [], { participants: buildParticipants([driver], [owner, guest]) });
  const payDriver = (amountCents, overrides?) =>
    owner.post('/settlements', buildSettlement(guest, driver, amountCents, overrides));
  return { owner, driver, guest, payDriver };
}

describe("a guest's owner", () => {
  test("records and voids the guest's payment to someone else", async () => {
    const { owner, driver, guest, payDriver } = await createScenario();
    const { id } = expectSuccess(await payDriver(150));
    expect(await getBalances(driver, guest)).toEqual({ USD: 250 });
    expectSuccess(await owner.post(`/settlements/${id}/void`));
    expect(await getBalances(driver, guest)).toEqual({ USD: 400 });
  });

  test('records a payment between two of their guests', async () => {
    const owner = await createUser(app);
    const [driver, rider] = [await createGuest(owner), await createGuest(owner, 'Nan')];
    await createTrip(owner, [], { participants: buildParticipants([driver], [owner, rider]) });
    expectSuccess(await owner.post('/settlements', buildSettlement(rider, driver, 150)));
    expect((await getLedgerEntry(owner, driver)).guestBalances).toMatchObject([
      { user: rider, balances: [{ currency: 'USD', netCents: 250 }] },
    ]);
  });

  test('is asked about a payment that the other party has recorded', async () => {
    const { driver, guest, payDriver } = await createScenario();
    await createSettlement(guest, driver, 150);
    expectRefusal(await payDriver(150), 409, 'newer_settlement');
  });

  test('receives such a payment in the change feed and among the recent ones', async () => {
    const { owner, driver, guest } = await createScenario();
    const { changeSequence } = await owner.getBody('/ledger');
    const settlement = await createSettlement(guest, driver, 150);
    expect(await owner.getBody(`/ledger?since=${changeSequence}`)).toMatchObject({
      changes: { settlements: [settlement] },
      recentSettlements: [settlement],
    });
  });

  test('overpays only with allowOverpayment', async () => {
    const { payDriver } = await createScenario();
    expectRefusal(await payDriver(401), 409, 'overpayment');
    expect((await payDriver(401, { allowOverpayment: true })).body.overpaidCents).toBe(1);
  });

  test('cannot name a stranger as the other party', async () => {
    const { owner, guest } = await createScenario();
    const input = buildSettlement(guest, await createUser(app), 100, { allowOverpayment: true });
    expectRefusal(await owner.post('/settlements', input), 404, 'not_found');
  });

  test('can neither overpay nor void once the other party has blocked them', async () => {
    const { owner, driver, guest } = await createScenario();
    const { id } = await createSettlement(guest, driver, 400);
    expectSuccess(await driver.post('/blocks', { userId: owner.id }));
    const input = buildSettlement(driver, guest, 100, {
      lastSettlementId: id,
      allowOverpayment: true,
    });
    expectRefusal(await owner.post('/settlements', input), 409, 'overpayment');
    expectRefusal(await owner.post(`/settlements/${id}/void`), 409, 'void_unavailable');
  });

  test("still settles the guest's debt to a deleted account", async () => {
    const { driver, payDriver } = await createScenario();
    expectSuccess(await driver.delete('/me'));
    expectSuccess(await payDriver(400));
  });
});

describe('a payment that was queued before a claim', () => {
  async function claimGuest(owner, guest, claimant) {
    const { code } = expectSuccess(await owner.post(`/guests/${guest.id}/claim-code`));
    expectSuccess(await claimant.post('/guests/claim', { code }));
  }

  test('applies to the claimant, once', async () => {
    const { owner, driver, guest } = await createScenario();
    const claimant = await createUser(app);
    await claimGuest(owner, guest, claimant);
    const [input, header] = [buildSettlement(guest, driver, 150), createIdempotencyHeader()];
    for (const headers of [header, header, undefined]) {
      expect((await owner.post('/settlements', input, headers)).body.fromUser).toBe(claimant.id);
    }
    expect(await getBalances(driver, claimant)).toEqual({ USD: 250 });
  });

  test('is refused when the claimant is its other party', async () => {
    const { owner, driver, guest, payDriver } = await createScenario();
    await claimGuest(owner, guest, driver);
    expectRefusal(await payDriver(150), 404, 'not_found');
  });

  test('GET /ledger names the claimant only to those who can have met the guest', async () => {
    const { owner, driver, guest } = await createScenario();
    const claimant = await createUser(app, 'Zoë');
    await claimGuest(owner, guest, claimant);
    const listClaims = async (user) => (await user.getBody(`/ledger?guestIds=${guest.id}`)).claims;
    for (const user of [owner, driver]) {
      expect(await listClaims(user)).toEqual([
        { guestId: guest.id, claimant: { id: claimant.id, displayName: 'Zoë', kind: 'account' } },
      ]);
    }
    expect(await listClaims(await createUser(app))).toEqual([]);
  });
});
