import { fireEvent, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { renderScreen } from '@/test/renderScreen';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

/** A field in a sheet, whose state is outside it. Returns its value in each commit of that state. */
async function renderFieldInSheet(transformText = (text) => text) {
  const committedValues = [];

  function SheetScreen() {
    const [text, setText] = useState('1');
    useLayoutEffect(() => {
      if (text !== '1') committedValues.push(screen.getByLabelText('Amount').props.value);
    }, [text]);
    return (
      <Sheet visible title="Settle up" onClose={jest.fn()}>
        <TextField
          label="Amount"
          value={text}
          onChangeText={(typed) => setText(transformText(typed))}
        />
      </Sheet>
    );
  }

  await renderScreen(SheetScreen);
  return committedValues;
}

// React Native writes any other value back to the native field, which moves the caret to the end.
it('has the typed text in the commit of the keystroke', async () => {
  const committedValues = await renderFieldInSheet();
  fireEvent.changeText(screen.getByLabelText('Amount'), '21');
  expect(committedValues).toEqual(['21']);
});

it('returns to its value when the owner rejects the typed text', async () => {
  await renderFieldInSheet(() => '1');
  fireEvent.changeText(screen.getByLabelText('Amount'), '21');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1');
});
