import { describeBadgeCondition } from './describeBadge';

test('a condition uses the distance unit', () => {
  expect(describeBadgeCondition('iron_butt', 'mi')).toContain('124.3\u00a0mi');
});
