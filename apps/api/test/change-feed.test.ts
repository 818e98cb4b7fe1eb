import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildParticipants, createSettlement, createTrip, editTrip } from './support/fixtures';
import { recomputeBalances } from './support/recomputation';
import { createFriends, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

const NO_RECORDS = { trips: [], expenses: [], settlements: [] };

const getChangeSequence = async (user) => (await user.getBody('/ledger')).changeSequence;
const getChanges = async (user, since) => (await user.getBody(`/ledger?since=${since}`)).changes;
const listIds = (records) => records.map(({ id }) => id);

/** A trip of `driver` and `rider`, and the rider's sequence after it. */
async function createScenario() {
  const [driver, rider, other] = await createFriends(app, 3);
  const trip = await createTrip(driver, [rider]);
  return { driver, rider, other, trip, since: await getChangeSequence(rider) };
}

describe('changes', () => {
  test('are null without since', async () => {
    const { rider } = await createScenario();
    expect((await rider.getBody('/ledger')).changes).toBeNull();
  });

  test('are empty at the current sequence', async () => {
    const { rider, since } = await createScenario();
    expect(await getChanges(rider, since)).toEqual(NO_RECORDS);
  });

  test('are null for a sequence that the server has not reached', async () => {
    const { rider, since } = await createScenario();
    expect(await getChanges(rider, since + 1)).toBeNull();
  });

  test('hold a new trip as GET /trips/:id shows it', async () => {
    const { driver, rider, since } = await createScenario();
    const { id } = await createTrip(driver, [rider]);
    expect((await getChanges(rider, since)).trips).toEqual([await rider.getBody(`/trips/${id}`)]);
  });

  test("omit other users' records", async () => {
    const { driver, rider, other, since } = await createScenario();
    await createTrip(driver, [other]);
    await createSettlement(other, driver, 100);
    const { id } = await createTrip(driver, [rider]);
    expect(await getChanges(rider, since)).toMatchObject({ trips: [{ id }], settlements: [] });
  });

  test('hold a deleted trip', async () => {
    const { driver, rider, trip, since } = await createScenario();
    expectSuccess(await driver.delete(`/trips/${trip.id}`));
    expect((await getChanges(rider, since)).trips).toMatchObject([{ status: 'deleted' }]);
  });

  test('hold an edit that changes only updatedAt', async () => {
    const { driver, rider, trip, since } = await createScenario();
    const updatedAt = '2025-06-16T08:00:00.000Z';
    expectSuccess(await editTrip(driver, trip, { updatedAt }));
    expect((await getChanges(rider, since)).trips).toMatchObject([{ updatedAt }]);
  });

  test('hold a trip that the caller was removed from', async () => {
    const { driver, rider, other, trip, since } = await createScenario();
    await editTrip(driver, trip, { participants: buildParticipants([driver], [other]) });
    expect((await getChanges(rider, since)).trips).toMatchObject([{ status: 'removed' }]);
  });

  test('omit the edits that follow a removal', async () => {
    const { driver, rider, other, trip } = await createScenario();
    const participants = buildParticipants([driver], [other]);
    await editTrip(driver, trip, { participants });
    const since = await getChangeSequence(rider);
    expectSuccess(await editTrip(driver, trip, { participants, price: 2 }));
    expect(await getChanges(rider, since)).toEqual(NO_RECORDS);
  });

  test('hold a new settlement for both parties', async () => {
    const { driver, rider, since } = await createScenario();
    const settlement = await createSettlement(rider, driver, 100);
    for (const user of [driver, rider]) {
      expect((await getChanges(user, since)).settlements).toEqual([settlement]);
    }
  });

  test('hold a voided settlement', async () => {
    const { driver, rider } = await createScenario();
    const { id, changeSequence } = await createSettlement(rider, driver, 100);
    const voided = expectSuccess(await driver.post(`/settlements/${id}/void`));
    expect((await getChanges(rider, changeSequence)).settlements).toEqual([voided]);
  });

  test('are null after a history reset', async () => {
    const { driver, rider, since } = await createScenario();
    expectSuccess(await driver.patch('/me', { displayName: 'Renamed' }));
    expect(await getChanges(rider, since)).toBeNull();
  });

  test('resume from the sequence of a history reset', async () => {
    const { driver, rider } = await createScenario();
    expectSuccess(await driver.patch('/me', { displayName: 'Renamed' }));
    const since = await getChangeSequence(rider);
    const { id } = await createTrip(driver, [rider]);
    expect(listIds((await getChanges(rider, since)).trips)).toEqual([id]);
  });

  test('hold at most 100 records', async () => {
    const { driver, rider, since } = await createScenario();
    const settlement = await createSettlement(rider, driver, 100);
    for (let index = 0; index < 100; index++) await createTrip(driver, [rider]);
    expect((await getChanges(rider, settlement.changeSequence)).trips).toHaveLength(100);
    expect(await getChanges(rider, since)).toBeNull();
  });

  test('add up to the balance of the same reply during concurrent writes', async () => {
    const [driver, rider] = await createFriends(app, 2);
    const since = await getChangeSequence(rider);
    const ledgers = await Promise.all(
      Array.from({ length: 20 }, async () => {
        await createTrip(driver, [rider]);
        return rider.getBody(`/ledger?since=${since}`);
      }),
    );
    for (const { entries, changes } of ledgers) {
      const { USD } = recomputeBalances(changes, rider.id, driver.id);
      expect(entries[0].balances).toEqual([{ currency: 'USD', netCents: USD }]);
    }
  });
});

describe('changeSequence', () => {
  test("of a write's reply is that of the ledger after it", async () => {
    const { driver, trip } = await createScenario();
    const edited = expectSuccess(await editTrip(driver, trip, { price: 2 }));
    expect(edited.changeSequence).toBe(await getChangeSequence(driver));
  });

  test('is unchanged by a repeated create', async () => {
    const { driver, rider, trip, since } = await createScenario();
    expectSuccess(await driver.post('/trips', trip));
    expect(await getChangeSequence(rider)).toBe(since);
  });
});

describe('records', () => {
  test('hold the current version of each requested trip and settlement', async () => {
    const { driver, rider, trip } = await createScenario();
    const settlement = await createSettlement(rider, driver, 100);
    const edited = expectSuccess(await editTrip(driver, trip, { price: 2 }));
    const { records } = await driver.getBody(`/ledger?recordIds=${trip.id},${settlement.id}`);
    expect(records).toEqual({ trips: [edited], expenses: [], settlements: [settlement] });
  });

  test('omit the ids that the caller cannot read', async () => {
    const { driver, rider, other, trip } = await createScenario();
    const settlement = await createSettlement(rider, driver, 100);
    const recordIds = [trip.id, settlement.id, randomUUID()];
    expect((await other.getBody(`/ledger?recordIds=${recordIds.join()}`)).records).toEqual(
      NO_RECORDS,
    );
  });
});

describe('recentSettlements', () => {
  async function createSettledPair() {
    const { driver: recorder, rider: other } = await createScenario();
    return { recorder, other, settlement: await createSettlement(other, recorder, 100) };
  }
  const listRecent = async (user) => (await user.getBody('/ledger')).recentSettlements;

  test('hold what the other party recorded', async () => {
    const { other, settlement } = await createSettledPair();
    expect(await listRecent(other)).toEqual([settlement]);
  });

  test('omit what the caller recorded', async () => {
    const { recorder } = await createSettledPair();
    expect(await listRecent(recorder)).toEqual([]);
  });

  test('omit a voided settlement', async () => {
    const { recorder, other, settlement } = await createSettledPair();
    expectSuccess(await recorder.post(`/settlements/${settlement.id}/void`));
    expect(await listRecent(other)).toEqual([]);
  });

  test('omit a settlement that was recorded over 24 hours ago', async () => {
    const { other, settlement } = await createSettledPair();
    const statement =
      "update settlements set created_at = now() - interval '25 hours' where id = $1";
    await queryRows(app, statement, [settlement.id]);
    expect(await listRecent(other)).toEqual([]);
  });

  test('are the newest 50', async () => {
    const { recorder, other, settlement } = await createSettledPair();
    const newerIds = [];
    for (let index = 0; index < 50; index++) {
      const lastSettlementId = newerIds[0] ?? settlement.id;
      newerIds.unshift((await createSettlement(other, recorder, 1, { lastSettlementId })).id);
    }
    expect(listIds(await listRecent(other))).toEqual(newerIds);
  });
});

test.each([
  ['a negative since', 'since=-1'],
  ['a fractional since', 'since=1.5'],
  ['a since above the safe integers', 'since=1e30'],
  ['51 recordIds', `recordIds=${Array.from({ length: 51 }, () => randomUUID()).join()}`],
])('GET /ledger refuses %s', async (_name, query) => {
  const { rider } = await createScenario();
  expectRefusal(await rider.get(`/ledger?${query}`), 400, 'validation_failed');
});
