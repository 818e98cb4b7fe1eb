import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { BodyText } from './BodyText';
import { CheckboxRow } from './CheckboxRow';
import { Chip } from './Chip';
import { Disclosure } from './Disclosure';
import { SegmentedControl } from './SegmentedControl';
import { Toggle } from './Toggle';
import { ToggleRow } from './ToggleRow';

function Controlled({ Component, ...props }) {
  const [value, setValue] = useState(false);
  return <Component label="Return trip" value={value} onValueChange={setValue} {...props} />;
}

test.each([
  ['Toggle', Toggle, 'switch'],
  ['ToggleRow', ToggleRow, 'switch'],
  ['CheckboxRow', CheckboxRow, 'checkbox'],
])('%s reports its state after a press', async (_name, Component, role) => {
  render(<Controlled Component={Component} />);
  await userEvent.press(screen.getByRole(role, { name: 'Return trip', checked: false }));
  expect(screen.getByRole(role)).toBeChecked();
});

test("a press on a row's control does not change the row", async () => {
  const onPress = jest.fn();
  render(
    <Controlled Component={CheckboxRow} control={<Chip label="Driver" onPress={onPress} />} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Driver' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('SegmentedControl calls onChange only for another option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'km', label: 'Kilometres' },
    { value: 'mi', label: 'Miles' },
  ];
  render(<SegmentedControl label="Unit" options={options} value="km" onChange={onChange} />);
  await userEvent.press(screen.getByRole('radio', { name: 'Kilometres', checked: true }));
  await userEvent.press(screen.getByRole('radio', { name: 'Miles', checked: false }));
  expect(onChange.mock.calls).toEqual([['mi']]);
});

describe('Disclosure', () => {
  const content = <BodyText>Tolls</BodyText>;

  test('shows its content after a press', async () => {
    render(<Disclosure>{content}</Disclosure>);
    expect(screen.queryByText('Tolls')).toBeNull();
    await userEvent.press(screen.getByRole('button', { name: 'More options', expanded: false }));
    expect(screen.getByText('Tolls')).toBeOnTheScreen();
  });

  test('stays expanded after an error is corrected', () => {
    render(<Disclosure hasError>{content}</Disclosure>);
    screen.rerender(<Disclosure>{content}</Disclosure>);
    expect(screen.getByText('Tolls')).toBeOnTheScreen();
  });
});
