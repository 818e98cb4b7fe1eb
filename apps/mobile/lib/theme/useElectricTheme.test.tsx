import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { useElectricTheme } from './useElectricTheme';
import { useTheme } from './useTheme';

function Layout() {
  return (
    <>
      <Text>{useTheme().isElectric ? 'electric' : 'default'}</Text>
      <Stack />
    </>
  );
}

function ElectricScreen() {
  useElectricTheme(true);
  return null;
}

beforeEach(() => {
  renderRouter({
    _layout: Layout,
    index: ElectricScreen,
    second: ElectricScreen,
    plain: () => null,
  });
});

test('applies the electric theme outside the requesting screen', () => {
  expect(screen.getByText('electric')).toBeOnTheScreen();
});

test('restores the default theme when the screen loses focus', () => {
  act(() => router.push('/plain'));
  expect(screen.getByText('default')).toBeOnTheScreen();
});

test('keeps the electric theme between two screens that request it', () => {
  act(() => router.push('/second'));
  expect(screen.getByText('electric')).toBeOnTheScreen();
});
