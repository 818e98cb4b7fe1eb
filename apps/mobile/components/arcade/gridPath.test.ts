import { createGridPath } from './gridPath';

test('merges adjacent cells of a row into one rectangle', () => {
  expect(createGridPath(['aa.a', '.bba'], 'a')).toBe('M0 0h2v1h-2zM3 0h1v1h-1zM3 1h1v1h-1z');
});
