import { expect, test } from 'vitest';
import { splitSearchWords } from './text';

test.each([
  ['zurich old town', ['zurich', 'old', 'town']],
  ['  Café Zürich,Old\u00a0Town ', ['cafe', 'zurich', 'old', 'town']],
  ['bern BERN', ['bern']],
  ['100% St.-Gallen', ['100%', 'st.-gallen']],
  [' , ', []],
])('splitSearchWords(%j) returns %j', (query, expectedWords) => {
  expect(splitSearchWords(query)).toEqual(expectedWords);
});
