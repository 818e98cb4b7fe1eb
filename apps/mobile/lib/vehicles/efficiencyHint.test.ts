import { getEfficiencyHint } from './efficiencyHint';

test.each(['8', '', 'abc', '500'])('%j L/100km gets no hint', (text) => {
  expect(getEfficiencyHint(text, 'L/100km', null)).toBeNull();
});

test('the suggested unit is the one of the region', () => {
  expect(getEfficiencyHint('45', 'L/100km', 'GB').suggestedUnit).toBe('MPG_UK');
});

test('a figure that is typical in no unit gets a hint without a suggestion', () => {
  expect(getEfficiencyHint('0.5', 'L/100km', null)).toEqual({
    message: '0.5\u00a0L/100km is unusual for a car. Check the figure.',
    suggestedUnit: null,
    choices: [],
  });
});
