import { act, render, screen } from '@testing-library/react-native';

import { CountUp } from './CountUp';

jest.useFakeTimers();

const formatDistance = (value) => `${value} km`;
const finishCounting = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('labels the figure with the final value from the start', () => {
  render(<CountUp value={212} format={formatDistance} />);
  expect(screen.getByLabelText('212 km')).toBeOnTheScreen();
});

test('ends at the exact value', async () => {
  render(<CountUp value={212.4} format={formatDistance} />);
  await finishCounting();
  expect(screen.getByText('212.4 km')).toBeOnTheScreen();
});

test('counts to a changed value', async () => {
  render(<CountUp value={212} format={formatDistance} />);
  await finishCounting();
  screen.rerender(<CountUp value={0} format={formatDistance} />);
  await finishCounting();
  expect(screen.getByText('0 km')).toBeOnTheScreen();
});
