import { ACE, BEA, buildLeaderboardEntry, CAL } from '@/test/fixtures';
import { buildRankedEntries, formatRank } from './buildRankedEntries';

/** The entries that CAL sees when `users` have the given distances. */
function rankDistances(distancesKm, distanceUnit = 'km', users = [ACE, BEA, CAL]) {
  const entries = distancesKm.map((totalKm, index) =>
    buildLeaderboardEntry(users[index], { totalKm }),
  );
  const options = { metric: 'distance', viewerId: CAL.id, currency: 'USD', distanceUnit };
  return buildRankedEntries(entries, options);
}

test('equal scores share a rank', () => {
  expect(rankDistances([50, 50, 10]).map(({ rank }) => rank)).toEqual([1, 1, 3]);
});

test('the viewer comes first among equal scores', () => {
  expect(rankDistances([50, 50, 50]).map(({ userId }) => userId)).toEqual([CAL.id, ACE.id, BEA.id]);
});

test('each score is a fraction of the highest score', () => {
  expect(rankDistances([50, 200, 0]).map(({ fraction }) => fraction)).toEqual([1, 0.25, 0]);
});

test('a score of 0 has no rank', () => {
  expect(rankDistances([0, 0, 0]).map(({ rank }) => rank)).toEqual([null, null, null]);
});

test('130.2 and 130.0 km have different labels', () => {
  expect(rankDistances([130.2, 130])).toMatchObject([
    { rank: 1, scoreLabel: '130.2\u00a0km' },
    { rank: 2, scoreLabel: '130\u00a0km' },
  ]);
});

test.each(['km', 'mi'])('two distances in %s tie exactly when their labels match', (unit) => {
  const pairsKm = [99.5, 160.5, 12_345].flatMap((startKm) =>
    Array.from({ length: 100 }, (_, step) => [startKm + step * 0.01, startKm + step * 0.012]),
  );
  const inconsistentPairs = pairsKm.filter((distancesKm) => {
    const [first, second] = rankDistances(distancesKm, unit);
    return (first.rank === second.rank) !== (first.scoreLabel === second.scoreLabel);
  });
  expect(inconsistentPairs).toEqual([]);
});

test('users with the same name have different labels', () => {
  const users = [ACE, { ...BEA, displayName: ACE.displayName }];
  const [first, second] = rankDistances([20, 10], 'km', users);
  expect(first.userLabel).not.toBe(second.userLabel);
});

test('ranks take English ordinal suffixes', () => {
  const ranks = [1, 2, 3, 4, 11, 12, 13, 21, 50, 101, 112];
  expect(ranks.map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 50th 101st 112th',
  );
});
