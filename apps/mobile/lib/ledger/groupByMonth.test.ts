import { parseTripAt } from '@/lib/dates';
import { groupByMonth } from './groupByMonth';

it('gives a month one section when UTC offsets interleave it with the next', () => {
  const newestFirst = [
    '2024-12-31T20:00:00-08:00',
    '2025-01-01T09:00:00+09:00',
    '2024-12-30T10:00:00+00:00',
  ];
  expect(groupByMonth(newestFirst, parseTripAt)).toEqual([
    { key: '2025-01', title: 'January 2025', data: [newestFirst[1]] },
    { key: '2024-12', title: 'December 2024', data: [newestFirst[0], newestFirst[2]] },
  ]);
});
