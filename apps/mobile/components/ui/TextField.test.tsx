import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const FIELD_TOP = 400;

function Form({ error }) {
  return (
    <FormScrollView>
      <TextField label="Price" keyboardType="decimal-pad" error={error} />
    </FormScrollView>
  );
}

function setFieldHeight(height) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 358, height),
  );
}

function setViewportHeight(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { width: 390, height } },
  });
}

const listScrollOffsets = () => ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);

beforeEach(() => {
  jest.clearAllMocks();
  setFieldHeight(80);
  render(<Form />);
  setViewportHeight(700);
});

test('a decimal pad has a key that closes it', () => {
  expect(screen.getByLabelText('Price')).toHaveProp('returnKeyType', 'done');
});

test('the focused field scrolls into view when the keyboard shrinks the viewport', () => {
  fireEvent(screen.getByLabelText('Price'), 'focus');
  setViewportHeight(300);
  expect(listScrollOffsets()).toEqual([188]);
});

test('a field without focus causes no scrolling', () => {
  setViewportHeight(300);
  expect(listScrollOffsets()).toEqual([]);
});

test('a new error of the focused field scrolls into view', () => {
  setViewportHeight(490);
  fireEvent(screen.getByLabelText('Price'), 'focus');
  setFieldHeight(110);
  screen.rerender(<Form error="Enter a price." />);
  expect(listScrollOffsets()).toEqual([28]);
});
