import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { setScanLinesEnabled } from '@/lib/theme/scanLines';

import { ScanLines } from './ScanLines';

const queryOverlay = () => screen.queryByTestId('scan-lines', { includeHiddenElements: true });

beforeEach(() => {
  setScanLinesEnabled(true);
  render(<ScanLines />);
});

test('the overlay takes no touches', () => {
  expect(queryOverlay()).toHaveStyle({ pointerEvents: 'none' });
});

test('disabling the preference removes the overlay', () => {
  act(() => setScanLinesEnabled(false));
  expect(queryOverlay()).toBeNull();
});

test('the preference is persisted', async () => {
  act(() => setScanLinesEnabled(false));
  const stored = JSON.parse(await AsyncStorage.getItem('pitsplit.scanLines'));
  expect(stored.state).toEqual({ isEnabled: false });
});
