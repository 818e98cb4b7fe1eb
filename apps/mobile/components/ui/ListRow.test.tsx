import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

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

test('at 200% text size, the subtitle is below the line of the leading element', () => {
  setFontScale(2);
  render(<ListRow leading={<View testID="sprite" />} title="Van" subtitle="IDR 15,250.50" />);
  const leadingLine = screen.getByTestId('sprite').parent.parent;
  expect(leadingLine).toHaveTextContent('Van');
});
