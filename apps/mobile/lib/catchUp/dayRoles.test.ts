import { cycleRole, getDayRole } from './dayRoles';

const USER_IDS = ['a', 'b', 'c'];

/** The roles of a, b and c after `pressedIds`, starting with `driverIds` driving the others. */
function listRolesAfter(pressedIds, { driverIds = ['a'], canBeAbsent = true } = {}) {
  const riderIds = USER_IDS.filter((id) => !driverIds.includes(id));
  const roles = pressedIds.reduce((current, id) => cycleRole(current, id, canBeAbsent), {
    driverIds,
    riderIds,
    previousDriverIds: [],
  });
  return USER_IDS.map((id) => getDayRole(roles, id));
}

test.each([
  ['a rider takes over the driving', ['b'], ['rider', 'driver', 'rider']],
  ['a rider goes absent without changing the driver', ['b', 'b'], ['driver', 'absent', 'rider']],
  ['three presses change nothing', ['b', 'b', 'b'], ['driver', 'rider', 'rider']],
  ['the only driver goes absent', ['a'], ['absent', 'rider', 'rider']],
  ['the latest replaced driver returns', ['b', 'c', 'c'], ['rider', 'driver', 'absent']],
])('%s', (_name, pressedIds, expected) => {
  expect(listRolesAfter(pressedIds)).toEqual(expected);
});

test('a driver who cannot be absent becomes a rider', () => {
  expect(listRolesAfter(['a'], { canBeAbsent: false })).toEqual(['rider', 'rider', 'rider']);
});

test('when one of two drivers is absent, the other drives', () => {
  expect(listRolesAfter(['a'], { driverIds: ['a', 'b'] })).toEqual(['absent', 'driver', 'rider']);
});

test('two drivers both return when a rider goes absent', () => {
  const roles = listRolesAfter(['c', 'c'], { driverIds: ['a', 'b'] });
  expect(roles).toEqual(['driver', 'driver', 'absent']);
});
