import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { HoldToConfirmButton } from './HoldToConfirmButton';

jest.useFakeTimers();

function renderButton(props = {}) {
  const onConfirm = jest.fn();
  render(<HoldToConfirmButton label="Delete" onConfirm={onConfirm} {...props} />);
  return { onConfirm, button: screen.getByRole('button', { name: 'Delete' }) };
}

test('confirms after the hold duration', async () => {
  const { onConfirm, button } = renderButton();
  await userEvent.longPress(button, { duration: 1300 });
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('shows a hint instead of confirming when released early', async () => {
  const { onConfirm, button } = renderButton();
  await userEvent.longPress(button, { duration: 800 });
  expect(onConfirm).not.toHaveBeenCalled();
  expect(screen.getByText(/Keep holding/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test("confirms on a screen reader's activate action", () => {
  const { onConfirm, button } = renderButton();
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("ignores a screen reader's activation while loading", () => {
  const { onConfirm, button } = renderButton({ loading: true });
  button.props.onAccessibilityTap();
  expect(onConfirm).not.toHaveBeenCalled();
});
