import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '@/test/renderScreen';
import { MoneyField } from './MoneyField';

function AmountForm() {
  const [text, setText] = useState('');
  return <MoneyField label="Amount" currency="EUR" value={text} onChangeText={setText} />;
}

test('the + key starts a sum, whose result is shown', async () => {
  const { user } = await renderScreen(AmountForm);
  await user.type(screen.getByLabelText('Amount'), '12.50');
  await user.press(screen.getByRole('button', { name: 'Plus' }));
  await user.type(screen.getByLabelText('Amount'), '3,20');
  expect(screen.getByText('= €15.70')).toBeOnTheScreen();
});

test('one tap takes a reading of an ambiguous amount', async () => {
  const { user } = await renderScreen(AmountForm);
  await user.type(screen.getByLabelText('Amount'), '1.200');
  await user.press(screen.getByRole('button', { name: '€1,200.00' }));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');
});
