import { ACE, BEA, buildLeaderboardEntry, CAL } from '@/test/fixtures';
import { buildLanes, formatRank, selectTopLanes } from './buildLanes';

/** The lanes that CAL sees when ACE, BEA and CAL have the given distances. */
function buildDistanceLanes(distancesKm) {
  const entries = [ACE, BEA, CAL].map((user, index) =>
    buildLeaderboardEntry(user, { totalKm: distancesKm[index] }),
  );
  const options = { metric: 'distance', viewerId: CAL.id, currency: 'USD', distanceUnit: 'km' };
  return buildLanes(entries, options);
}

const listUsers = (lanes) => lanes.map((lane) => lane.user);

test('equal scores share a rank', () => {
  expect(buildDistanceLanes([50, 50, 10]).map((lane) => lane.rank)).toEqual([1, 1, 3]);
});

test('the viewer comes first among equal scores', () => {
  expect(listUsers(buildDistanceLanes([50, 50, 50]))).toEqual([CAL, ACE, BEA]);
});

test('positions are fractions of the highest score', () => {
  expect(buildDistanceLanes([50, 200, 0]).map((lane) => lane.fraction)).toEqual([1, 0.25, 0]);
});

test('a score of 0 has no rank', () => {
  expect(buildDistanceLanes([0, 0, 0]).map((lane) => lane.rank)).toEqual([null, null, null]);
});

test('the top lanes always include the viewer', () => {
  expect(listUsers(selectTopLanes(buildDistanceLanes([30, 20, 10]), 1))).toEqual([ACE, CAL]);
});

test('ranks take English ordinal suffixes', () => {
  const ranks = [1, 2, 3, 4, 11, 12, 13, 21, 50, 101, 112];
  expect(ranks.map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 50th 101st 112th',
  );
});
