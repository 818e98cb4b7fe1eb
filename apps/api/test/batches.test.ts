import { expect, test } from 'vitest';
import { splitIntoBatches } from '../src/services/batches';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splitIntoBatches(%j, 2) is %j', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
