import { expect, test } from 'vitest';
import { runSimulation } from './runSimulation';

test('applies each write once or shows it as failed, and every balance matches the model', async () => {
  const { violations, counts } = await runSimulation({ operationCount: 400, seed: 1 });

  expect(violations).toEqual([]);
  expect(counts['outcome.applied']).toBeGreaterThan(200);
  expect(counts['outcome.withdrawn']).toBeGreaterThan(0);
  expect(counts['server.replay']).toBeGreaterThan(0);
}, 180_000);
