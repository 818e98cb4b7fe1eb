import { describeFunFact } from './describeFunFact';

test('a total below the shortest distance only has a next goal', () => {
  expect(describeFunFact(5, 'km')).toMatchObject({
    comparison: null,
    nextGoal: 'About 15\u00a0km more to match Paris to Versailles.',
  });
});

test('a total equal to a distance is not called further', () => {
  expect(describeFunFact(500, 'km').title).toBe('As far as Tokyo to Osaka');
});

test('the detail uses the distance unit', () => {
  expect(describeFunFact(510, 'mi').detail).toBe(
    'That’s about 311\u00a0mi by road. You’ve covered 316.9\u00a0mi.',
  );
});

test('the remaining distance never reads as 0', () => {
  expect(describeFunFact(499.9, 'mi').nextGoal).toContain('About 1\u00a0mi more');
});

test('a total beyond the longest distance has no next goal', () => {
  expect(describeFunFact(1_000_000, 'km').nextGoal).toBeNull();
});
