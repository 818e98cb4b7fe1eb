import { render, screen } from '@testing-library/react-native';

import { PixelText } from './PixelText';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));

test('a Turkish system language does not add a dot to a capital I', () => {
  render(<PixelText>PitSplit</PixelText>);
  // Android applies `textTransform` as `uppercase(Locale.getDefault())`.
  expect(screen.toJSON().children.join('').toLocaleUpperCase('tr')).toBe('PITSPLIT');
});

test('preserveCase keeps the case in a Turkish system language', () => {
  render(<PixelText preserveCase>12 mi</PixelText>);
  expect(screen.getByText('12 mi')).toBeOnTheScreen();
});
