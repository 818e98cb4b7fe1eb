import { BADGE_TARGETS } from '@pitsplit/shared';
import { getBadgeProgressView } from './getBadgeProgressView';

const EARNED_AT = '2027-01-05T09:41:00.000Z';

function getView(badge, unit = 'km', topDriverKm = 0) {
  const view = getBadgeProgressView({ earnedAt: null, ...badge }, unit, topDriverKm);
  return { ...view, label: view.label.replace(/\u00a0/g, ' ') };
}

test.each([
  ['road_warrior', 640, 'km', '640 of 1,000 km'],
  ['road_warrior', 640, 'mi', '397.7 of 621.4 mi'],
  ['road_warrior', 999.96, 'km', '999.9 of 1,000 km'],
  ['iron_butt', 200, 'km', '200 of 200.1 km'],
  ['iron_butt', 200, 'mi', '124.3 of 124.4 mi'],
  ['full_cabin', 3, 'mi', '3 of 5 people'],
  ['regular', 7, 'km', '7 of 20 laps'],
])('locked %s at %d in %s reads %j', (badgeKey, progress, unit, expectedLabel) => {
  expect(getView({ badgeKey, progress }, unit).label).toBe(expectedLabel);
});

describe.each(['km', 'mi'])('a locked badge at or just below its target, in %s', (unit) => {
  const topDriverKm = 130.04;
  const views = Object.entries({ ...BADGE_TARGETS, driving_hero: topDriverKm + 1e-6 }).flatMap(
    ([badgeKey, target]) =>
      [0, 1e-6, 0.02, 0.05, 0.1].map((deficit) =>
        getView({ badgeKey, progress: target - deficit }, unit, topDriverKm),
      ),
  );

  test('never has a label with two equal numbers', () => {
    expect(views.filter(({ label }) => /^(\S+) of \1 /.test(label))).toEqual([]);
  });

  test('never has a full progress bar', () => {
    expect(views.filter(({ fraction }) => fraction > 0.97)).toEqual([]);
  });
});

test('an earned badge stays complete after its progress has dropped', () => {
  expect(getView({ badgeKey: 'iron_butt', progress: 0, earnedAt: EARNED_AT })).toEqual({
    fraction: 1,
    label: '200 of 200 km',
  });
});

describe('Driving Hero', () => {
  const getHeroView = (progress, topDriverKm, earnedAt = null) =>
    getView({ badgeKey: 'driving_hero', progress, earnedAt }, 'km', topDriverKm);

  test('has the distance of the top driver as its target', () => {
    expect(getHeroView(100, 400).label).toBe('100 of 400 km');
  });

  test('has no target before anyone has driven', () => {
    expect(getHeroView(0, 0).label).toBe('0 km driven');
  });

  test('has no target while the leaderboard is not loaded', () => {
    expect(getHeroView(100, 0)).toEqual({ fraction: 0, label: '100 km driven' });
  });

  test('is complete while it is held', () => {
    expect(getHeroView(400, 400, EARNED_AT)).toEqual({ fraction: 1, label: '400 km driven' });
  });
});
