import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

test.each([
  [1, 2],
  [2, undefined],
])('at font scale %d the line limit of the title is %s', (fontScale, expectedLineCount) => {
  setFontScale(fontScale);
  render(<ListRow title="Maximiliana Wolf" />);
  expect(screen.getByText('Maximiliana Wolf').props.numberOfLines).toBe(expectedLineCount);
});

test('screen readers get the subtitle when accessibilityLabel replaces the text', () => {
  render(<ListRow title="Lou" subtitle="Guest" accessibilityLabel="Lou" onPress={jest.fn()} />);
  expect(screen.getByHintText('Guest')).toHaveAccessibleName('Lou');
});
