import { getUserColor, getUserStripeColor } from './userColor';

const createUserId = (index) => `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;

test('returns the same colour for the same id', () => {
  const expected = getUserColor(createUserId(7));
  getUserColor(createUserId(8));
  expect(getUserColor(createUserId(7))).toBe(expected);
});

test('distributes ids over the whole palette', () => {
  const colors = Array.from({ length: 200 }, (_, index) => getUserColor(createUserId(index)));
  expect(new Set(colors).size).toBe(11);
});

test('combines every colour with every stripe', () => {
  const userIds = Array.from({ length: 2000 }, (_, index) => createUserId(index));
  const combinations = userIds.map((id) => `${getUserColor(id)} ${getUserStripeColor(id)}`);
  expect(new Set(combinations).size).toBe(55);
});
