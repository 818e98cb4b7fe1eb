import { describeBadgeCondition, getBadgeProgressView } from './describeBadge';

function getLabel(badge, unit = 'km', topDriverKm = 0) {
  const { label } = getBadgeProgressView({ earnedAt: null, ...badge }, unit, topDriverKm);
  return label.replace(/\u00a0/g, ' ');
}

test.each([
  ['road_warrior', 640, 'km', '640 of 1,000 km'],
  ['road_warrior', 640, 'mi', '397.6 of 621.4 mi'],
  ['road_warrior', 999.96, 'km', '999.9 of 1,000 km'],
  ['full_cabin', 3, 'mi', '3 of 5 people'],
  ['regular', 7, 'km', '7 of 20 laps'],
])('%s at %d in %s reads %j', (badgeKey, progress, unit, expected) => {
  expect(getLabel({ badgeKey, progress }, unit)).toBe(expected);
});

test('an earned badge stays complete after its progress has dropped', () => {
  const badge = { badgeKey: 'iron_butt', progress: 0, earnedAt: '2027-01-05T09:41:00.000Z' };
  expect(getLabel(badge)).toBe('200 of 200 km');
});

test('the target of Driving Hero is the distance of the top driver', () => {
  expect(getLabel({ badgeKey: 'driving_hero', progress: 100 }, 'km', 400)).toBe('100 of 400 km');
});

test('Driving Hero has no target before anyone has driven', () => {
  expect(getLabel({ badgeKey: 'driving_hero', progress: 0 })).toBe('0 km driven');
});

test('a condition uses the distance unit', () => {
  expect(describeBadgeCondition('iron_butt', 'mi')).toContain('124.3\u00a0mi');
});
