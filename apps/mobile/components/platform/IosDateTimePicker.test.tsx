import { fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const props = {
    value: new Date('2026-03-10T09:00Z'),
    minimumDate: new Date('2026-01-01T00:00Z'),
    maximumDate: new Date('2026-03-10T12:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(
    <PlatformProvider adapters={createFakeAdapters()}>
      <IosDateTimePicker {...props} />
      <OverlayHost />
    </PlatformProvider>,
  );
  return props;
}

function selectDate(isoDate) {
  fireEvent(screen.getByTestId('date-time-spinner'), 'valueChange', {}, new Date(isoDate));
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('confirms only the last selected date', () => {
  const { onConfirm } = renderPicker();
  selectDate('2026-03-07T08:00Z');
  selectDate('2026-03-08T17:30Z');
  pressButton('DONE');
  expect(onConfirm.mock.calls).toEqual([[new Date('2026-03-08T17:30Z')]]);
});

test('clamps a date before minimumDate', () => {
  const { onConfirm, minimumDate } = renderPicker();
  selectDate('2025-12-31T23:00Z');
  pressButton('DONE');
  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});

test('discards the selection when the sheet is closed', () => {
  const { onConfirm, onCancel } = renderPicker();
  selectDate('2026-03-08T17:30Z');
  pressButton('Close');
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
