import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { renderScreen } from '@/test/renderScreen';
import { VehicleSheet } from './VehicleSheet';

async function openFilledSheet() {
  const onSaved = jest.fn();
  function HostScreen() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <>
        <Button label="Open" onPress={() => setIsVisible(true)} />
        <VehicleSheet visible={isVisible} onClose={() => setIsVisible(false)} onSaved={onSaved} />
      </>
    );
  }
  const { user } = await renderScreen(HostScreen);
  await user.type(screen.getByLabelText('Nickname'), 'Van');
  await user.type(screen.getByLabelText('Efficiency'), '9');
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  return { user, pressButton, onSaved };
}

test('saving calls onSaved with the new vehicle', async () => {
  const { pressButton, onSaved } = await openFilledSheet();
  await pressButton('Save car');
  expect(onSaved.mock.calls).toMatchObject([[{ nickname: 'Van', efficiency: 9, lastPrice: null }]]);
});

test('the price can be in another currency', async () => {
  const { user, pressButton, onSaved } = await openFilledSheet();
  await user.type(screen.getByLabelText('Price per litre'), '310');
  await pressButton('Currency: US dollar');
  await user.type(screen.getByLabelText('Search currencies'), 'icelandic krona');
  await user.press(screen.getByRole('radio', { name: /Icelandic/ }));
  await pressButton('Save car');
  expect(onSaved.mock.calls).toMatchObject([[{ lastPrice: 310, lastPriceCurrency: 'ISK' }]]);
});

test('"Keep editing" keeps the typed text', async () => {
  const { pressButton } = await openFilledSheet();
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Van');
});

test('the next opening starts with an empty form', async () => {
  const { pressButton } = await openFilledSheet();
  await pressButton('Save car');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressButton('Open');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
});
