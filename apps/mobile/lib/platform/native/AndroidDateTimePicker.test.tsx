import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);
const getOpenDialog = () => open.mock.lastCall[0];
const selectDate = (isoDate) => getOpenDialog().onValueChange({}, new Date(isoDate));

const props = {
  value: new Date('2026-03-10T09:00Z'),
  minimumDate: new Date('2026-01-01T00:00Z'),
  maximumDate: new Date('2026-03-10T12:00Z'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('opens the time dialog on the date selected in the date dialog', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectDate('2026-03-08T09:00Z');
  expect(open.mock.calls.map(([{ mode, value }]) => [mode, value])).toEqual([
    ['date', props.value],
    ['time', new Date('2026-03-08T09:00Z')],
  ]);
});

test('confirms once the time is selected', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectDate('2026-03-08T09:00Z');
  selectDate('2026-03-08T17:30Z');
  expect(props.onConfirm.mock.calls).toEqual([[new Date('2026-03-08T17:30Z')]]);
});

test('clamps a time after maximumDate', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectDate('2026-03-10T09:00Z');
  selectDate('2026-03-10T23:00Z');
  expect(props.onConfirm).toHaveBeenCalledWith(props.maximumDate);
});

test('cancels without a date when the time dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectDate('2026-03-08T09:00Z');
  getOpenDialog().onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('does not reopen the dialog on a re-render', () => {
  const { rerender } = render(<AndroidDateTimePicker {...props} />);
  rerender(<AndroidDateTimePicker {...props} value={new Date()} onCancel={jest.fn()} />);
  expect(open).toHaveBeenCalledTimes(1);
});

test('closes the open dialog on unmount, without calling onCancel', () => {
  render(<AndroidDateTimePicker {...props} />).unmount();
  getOpenDialog().onDismiss();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
