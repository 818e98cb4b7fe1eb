import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { renderRouter } from '@/test/renderRouter';

import { Screen } from './Screen';
import { TabBar } from './TabBar';

const screenOptions = { headerShown: false };

function renderRoutes(initialUrl) {
  renderRouter(
    {
      _layout: () => <Stack screenOptions={screenOptions} />,
      '(tabs)/_layout': () => (
        <Tabs screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />} />
      ),
      '(tabs)/index': () => <Screen title="Home" />,
      '(tabs)/garage': () => <Screen title="Vehicles" />,
      detail: () => <Screen title="Detail" />,
    },
    { initialUrl },
  );
}

test('a tab screen has no back button', () => {
  renderRoutes('/');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a press on a tab selects its route', () => {
  renderRoutes('/');
  fireEvent.press(screen.getByRole('tab', { name: 'Garage' }));
  expect(screen).toHavePathname('/garage');
  expect(screen.getByRole('tab', { name: 'Garage' })).toBeSelected();
});

test('the back button returns to the previous screen', () => {
  renderRoutes('/garage');
  act(() => router.push('/detail'));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/garage');
});

test('the back button goes to Home when there is no history', () => {
  renderRoutes('/detail');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/');
});
