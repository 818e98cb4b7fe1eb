import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each(['filled', 'outline', 'text'])('the %s variant calls onPress', async (variant) => {
  const onPress = jest.fn();
  render(<Button variant={variant} label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each(['loading', 'disabled'])('ignores a press while %s', async (state) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [state]: true }} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));
  expect(onPress).not.toHaveBeenCalled();
});
