import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { BodyText } from './BodyText';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { ThemeRoot } from './ThemeRoot';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const HIDDEN = { includeHiddenElements: true };

function Fixture({ sheet = {}, dialog = {}, text = 'Sheet body' }) {
  return (
    <ThemeRoot>
      <BodyText>Screen body</BodyText>
      <Sheet visible title="Settle up" onClose={jest.fn()} {...sheet}>
        <BodyText>{text}</BodyText>
        <ConfirmDialog
          visible={false}
          title="Mark paid?"
          confirmLabel="Yes"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
          {...dialog}
        />
      </Sheet>
    </ThemeRoot>
  );
}

function finishTransition() {
  act(() => jest.advanceTimersByTime(500));
}

test('an open sheet hides the screen from screen readers', () => {
  render(<Fixture />);
  expect(screen.getByText('Sheet body')).toBeOnTheScreen();
  expect(screen.queryByText('Screen body')).toBeNull();
});

test('an open sheet renders updated children', () => {
  render(<Fixture />);
  screen.rerender(<Fixture text="Updated" />);
  expect(screen.getByText('Updated')).toBeOnTheScreen();
});

test('a press on the backdrop requests closing', () => {
  const onClose = jest.fn();
  render(<Fixture sheet={{ onClose }} />);
  fireEvent.press(screen.getByTestId('overlay-backdrop', HIDDEN));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet keeps its last content', () => {
  render(<Fixture />);
  screen.rerender(<Fixture sheet={{ visible: false }} text="" />);
  expect(screen.getByText('Sheet body', HIDDEN)).toBeOnTheScreen();
});

test('onDismissed is called once, after the exit transition', () => {
  const onDismissed = jest.fn();
  render(<Fixture sheet={{ onDismissed }} />);
  screen.rerender(<Fixture sheet={{ visible: false, onDismissed }} />);
  expect(onDismissed).not.toHaveBeenCalled();
  finishTransition();
  expect(onDismissed).toHaveBeenCalledTimes(1);
});

test('only a dialog opened from a sheet is accessible', () => {
  render(<Fixture dialog={{ visible: true }} />);
  expect(screen.getByRole('button', { name: 'Yes' })).toBeOnTheScreen();
  expect(screen.queryByText('Sheet body')).toBeNull();
});

test('closing a sheet also removes its dialog', () => {
  render(<Fixture dialog={{ visible: true }} />);
  screen.rerender(<Fixture sheet={{ visible: false }} />);
  finishTransition();
  expect(screen.queryByText('Mark paid?', HIDDEN)).toBeNull();
  expect(screen.getByText('Screen body')).toBeOnTheScreen();
});

test('a loading dialog ignores close requests', () => {
  const onCancel = jest.fn();
  render(<Fixture dialog={{ visible: true, loading: true, onCancel }} />);
  fireEvent(screen.getByText('Mark paid?'), 'accessibilityEscape');
  expect(onCancel).not.toHaveBeenCalled();
});

test("Android's back button closes only the top overlay", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const [onClose, onCancel] = [jest.fn(), jest.fn()];
  render(<Fixture sheet={{ onClose }} />);
  screen.rerender(<Fixture sheet={{ onClose }} dialog={{ visible: true, onCancel }} />);

  const [, topListener] = addEventListener.mock.lastCall;
  expect(topListener()).toBe(true);
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
