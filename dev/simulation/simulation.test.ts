import { beforeAll, expect, test } from 'vitest';
import { runSimulation } from './runSimulation';

const OPERATION_COUNT = 600;

let violations, counts;

beforeAll(async () => {
  ({ violations, counts } = await runSimulation({ operationCount: OPERATION_COUNT, seed: 1 }));
}, 300_000);

test('the app and the API agree with the model', () => {
  expect(violations).toEqual([]);
});

test('the shown balances are compared at least once for each operation', () => {
  expect(counts['check.shownLedger']).toBeGreaterThan(OPERATION_COUNT);
});

test('comparisons cover records that another phone has changed', () => {
  expect(Object.keys(counts)).toContainEqual(
    expect.stringMatching(/^check\.conflict\.(trip|settlement)/),
  );
});

test.each([
  'outcome.applied',
  'outcome.withdrawn.afterRefusal',
  'outcome.withdrawn.beforeSending',
  'server.replay',
  'write.expense.create',
  'write.trip.decline',
  'online.claim',
  'check.shownGroupEntry',
  'server.repeatedRefusal',
])('the run includes %s', (name) => {
  expect(counts[name]).toBeGreaterThan(0);
});
