import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { fonts } from '@/lib/theme/tokens';

import { PixelNumber } from './PixelNumber';

function getFittedFontSize(text, { size = 20, availableWidth, fontScale = 1 }) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<PixelNumber size={size}>{text}</PixelNumber>);
  fireEvent(screen.getByText(text), 'layout', {
    nativeEvent: { layout: { width: availableWidth, height: 28 } },
  });
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test('keeps its size when the text fits', () => {
  expect(getFittedFontSize('$6.00', { availableWidth: 300 })).toBe(20);
});

test('shrinks to the available width', () => {
  expect(getFittedFontSize('$12,345.67', { availableWidth: 120 })).toBe(12);
});

test('uses the body font where the pixel font would be under 10 points', () => {
  expect(getFittedFontSize('$12,345.67', { availableWidth: 90 })).toBe(14);
  expect(screen.getByText('$12,345.67')).toHaveStyle({ fontFamily: fonts.bodyBold });
});

test('is never under 10 points', () => {
  expect(getFittedFontSize('$12,345.67', { availableWidth: 30 })).toBe(10);
});

test('measures the upper-case text', () => {
  expect(getFittedFontSize('Straße', { availableWidth: 70 })).toBe(10);
});

test('measures a name in the body font by its narrower letters', () => {
  expect(getFittedFontSize('Nguyễn', { availableWidth: 98 })).toBeCloseTo(20);
});

test('reserves more than 1 em for an emoji', () => {
  expect(getFittedFontSize('Jo🚗', { availableWidth: 34 })).toBeCloseTo(10);
});

test.each([
  [12, 24],
  [40, 48],
])('at a font scale of 3, size %d is capped at %d', (size, expected) => {
  expect(getFittedFontSize('$6', { size, availableWidth: 300, fontScale: 3 })).toBe(expected);
});

test('replaces U+2212, which the font lacks, with a hyphen', () => {
  render(<PixelNumber>{'\u2212$1.17'}</PixelNumber>);
  expect(screen.getByText('-$1.17')).toBeOnTheScreen();
});
