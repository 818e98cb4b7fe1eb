import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createSettlement, createTrip, editTrip } from './support/fixtures';
import { createFriendGroup } from './support/groups';
import { listBalanceSums, listEvents, listNetSums } from './support/movements';
import { createOperationRunner } from './support/random-operations';
import { createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

/** A trip for which `b` owes `a` 6.00 USD. `a` has the lower id. */
async function createScenario() {
  const [a, b] = await createFriends(app, 2);
  const trip = await createTrip(a, [b]);
  const buildEvent = (reason, actor, centsByCurrency) => ({
    reason,
    actorId: actor.id,
    movements: Object.entries(centsByCurrency).map((amount) => [a.id, b.id, ...amount]),
  });
  return { a, b, trip, buildEvent };
}

const getLastEvent = async ({ id }) => (await listEvents(app, id)).at(-1);

test('a create records its debts', async () => {
  const { a, trip, buildEvent } = await createScenario();
  expect(await listEvents(app, trip.id)).toEqual([buildEvent('trip_created', a, { USD: 600 })]);
});

test('a repeated create records nothing', async () => {
  const { a, trip } = await createScenario();
  expectSuccess(await a.post('/trips', trip));
  expect(await listEvents(app, trip.id)).toHaveLength(1);
});

test.each([
  [{ price: 2 }, { USD: 200 }],
  [{ currency: 'EUR' }, { EUR: 600, USD: -600 }],
  [{ destLabel: 'Schaan' }, {}],
])('the edit %j records the movements %j', async (changes, centsByCurrency) => {
  const { a, trip, buildEvent } = await createScenario();
  expectSuccess(await editTrip(a, trip, changes));
  expect(await getLastEvent(trip)).toEqual(buildEvent('trip_edited', a, centsByCurrency));
});

test('a deletion records the reversal of the debts', async () => {
  const { a, trip, buildEvent } = await createScenario();
  expectSuccess(await a.delete(`/trips/${trip.id}`));
  expect(await getLastEvent(trip)).toEqual(buildEvent('trip_deleted', a, { USD: -600 }));
});

test('a settlement and its void each record their own actor', async () => {
  const { a, b, buildEvent } = await createScenario();
  const { id } = await createSettlement(b, a, 250);
  expectSuccess(await b.post(`/settlements/${id}/void`));
  expect(await listEvents(app, id)).toEqual([
    buildEvent('settlement_recorded', a, { USD: -250 }),
    buildEvent('settlement_voided', b, { USD: 250 }),
  ]);
});

test('movements sum to each balance and net after random writes and an account deletion', async () => {
  const { users, group } = await createFriendGroup(app);
  const { runOperation } = createOperationRunner(users, 7, group);
  for (let index = 0; index < 120; index++) await runOperation();
  expectSuccess(await users[0].delete('/me'));

  const sums = [...(await listBalanceSums(app)), ...(await listNetSums(app))];
  expect(sums.length).toBeGreaterThan(30);
  expect(sums.filter(({ netCents, movedCents }) => netCents !== movedCents)).toEqual([]);
});
