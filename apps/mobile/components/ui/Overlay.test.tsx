import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { BodyText } from './BodyText';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { ThemeRoot } from './ThemeRoot';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const HIDDEN = { includeHiddenElements: true };

let adapters;
beforeEach(() => {
  adapters = createFakeAdapters();
});

function Fixture({ sheet = {}, dialog = {}, text = 'Sheet body' }) {
  return (
    <PlatformProvider adapters={adapters}>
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
    </PlatformProvider>
  );
}

function completeTransition() {
  act(() => jest.advanceTimersByTime(500));
}

test('an open sheet hides the screen from screen readers', () => {
  render(<Fixture />);
  expect(screen.getByText('Sheet body')).toBeOnTheScreen();
  expect(screen.queryByText('Screen body')).toBeNull();
});

test("an open sheet moves the screen reader's focus to its title", () => {
  render(<Fixture />);
  completeTransition();
  const focusedTexts = adapters.setAccessibilityFocus.mock.calls.map(
    ([view]) => view.props.children,
  );
  expect(focusedTexts).toEqual([['Settle up']]);
});

test('a sheet avoids a keyboard that was open before it', async () => {
  const getContainer = () =>
    screen.UNSAFE_getByType(OverlayHost).findByType(KeyboardAvoidingView).findByType(View)
      .children[0];
  render(<Fixture sheet={{ visible: false }} />);
  await act(async () => {
    const layout = { x: 0, y: 0, width: 390, height: 800 };
    fireEvent(getContainer(), 'layout', { persist: jest.fn(), nativeEvent: { layout } });
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } });
  });

  screen.rerender(<Fixture />);
  expect(getContainer()).toHaveStyle({ paddingBottom: 300 });
  expect(getContainer()).toContainElement(screen.getByText('Sheet body'));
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
  completeTransition();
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
  completeTransition();
  expect(screen.queryByText('Mark paid?', HIDDEN)).toBeNull();
  expect(screen.getByText('Screen body')).toBeOnTheScreen();
});

test('a loading dialog ignores close requests', () => {
  const onCancel = jest.fn();
  render(<Fixture dialog={{ visible: true, loading: true, onCancel }} />);
  fireEvent(screen.getByText('Mark paid?'), 'accessibilityEscape');
  expect(onCancel).not.toHaveBeenCalled();
});

test.each([
  ['the backdrop', () => fireEvent.press(screen.getByTestId('overlay-backdrop', HIDDEN))],
  ['the escape gesture', () => fireEvent(screen.getByText('Sheet body'), 'accessibilityEscape')],
])('a sheet that is not dismissible ignores %s', (_description, requestDismissal) => {
  const onClose = jest.fn();
  render(<Fixture sheet={{ dismissible: false, onClose }} />);
  requestDismissal();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet that is not dismissible closes from its Close button', () => {
  const onClose = jest.fn();
  render(<Fixture sheet={{ dismissible: false, onClose }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a dialog's error is outside its scrolling content", () => {
  render(<Fixture dialog={{ visible: true, error: 'No signal' }} />);
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(scrollView.findAllByProps({ children: 'No signal' })).toEqual([]);
  expect(screen.getByText('No signal')).toBeOnTheScreen();
});
