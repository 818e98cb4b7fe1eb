import { selectTopEntries } from './selectTopEntries';

const buildEntries = (ranks, viewerIndex = 0) =>
  ranks.map((rank, index) => ({ rank, isViewer: index === viewerIndex }));

const listTopRanks = (ranks) =>
  selectTopEntries(buildEntries(ranks), 3).topEntries.map(({ rank }) => rank);

test.each([
  ['distinct ranks end at entryCount', [1, 2, 3, 4], [1, 2, 3]],
  ['a tie across entryCount is kept whole', [1, 2, 2, 2, 5], [1, 2, 2, 2]],
  ['unranked entries are not a tie', [1, null, null, null], [1, null, null]],
  ['a list shorter than entryCount is kept whole', [1, 1], [1, 1]],
])('%s', (_description, ranks, expectedRanks) => {
  expect(listTopRanks(ranks)).toEqual(expectedRanks);
});

test('every user of a large tie is listed or counted', () => {
  const { topEntries, omittedTie } = selectTopEntries(buildEntries([1, ...Array(20).fill(2)]), 3);
  expect([topEntries.length, omittedTie]).toEqual([6, { rank: 2, userCount: 15 }]);
});

test('a viewer below the top entries is returned separately', () => {
  expect(selectTopEntries(buildEntries([1, 2, 3, 4, 5], 4), 3).viewerEntry.rank).toBe(5);
});

test('a viewer among the top entries is not repeated', () => {
  expect(selectTopEntries(buildEntries([1, 2, 3, 4], 2), 3).viewerEntry).toBeUndefined();
});
