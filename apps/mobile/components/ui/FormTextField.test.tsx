import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { FormTextField } from './FormTextField';

const ERROR_MESSAGE = 'A code has 6 characters.';

function validateCode(values) {
  if (values.code.length === 6) return { values, errors: {} };
  return { values: {}, errors: { code: { type: 'length', message: ERROR_MESSAGE } } };
}

function CodeForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: validateCode,
  });
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        transformText={(text) => text.toUpperCase()}
      />
      <Button label="Add" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function submitCode(code) {
  const onSubmit = jest.fn();
  render(<CodeForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText('Code'), code);
  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
  return onSubmit;
}

test('submits the transformed text', async () => {
  expect(await submitCode('k7qm2x')).toHaveBeenCalledWith({ code: 'K7QM2X' });
});

test('shows the error', async () => {
  await submitCode('k7');
  expect(screen.getByRole('alert', { name: ERROR_MESSAGE })).toBeOnTheScreen();
});

test('keeps the typed text after an error', async () => {
  await submitCode('k7');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('K7');
});

test('announces the error', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await submitCode('k7');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(ERROR_MESSAGE);
});
