import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { showToast } from './toast';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();
beforeEach(() => {
  render(<ToastHost />);
});

test('a toast disappears after its timeout', () => {
  act(() => showToast({ message: 'Copied' }));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a new toast restarts the timeout', () => {
  act(() => showToast({ message: 'First' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('an action can replace its toast with another', () => {
  const onPress = () => showToast({ message: 'Undone' });
  act(() => showToast({ message: 'Logged', actions: [{ label: 'Undo', onPress }] }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(screen.queryByText('Logged')).toBeNull();
  expect(screen.getByText('Undone')).toBeOnTheScreen();
});
