import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { PaymentSection } from './PaymentSection';

async function saveDetails(text: string, replies = { 'PATCH /me': buildProfile() }) {
  const view = await renderScreen(() => <PaymentSection paymentDetails="Cash" />, { replies });
  await view.user.press(screen.getByRole('button', { name: /How to pay me/ }));
  fireEvent.changeText(screen.getByLabelText('Payment details'), text);
  await view.user.press(screen.getByRole('button', { name: 'Save' }));
  return view;
}

it.each([
  [' IBAN LI21 ', 'IBAN LI21'],
  ['Ace Smith\r\n\r\nIBAN LI21\n', 'Ace Smith, IBAN LI21'],
  ['', ''],
])('saves %j as %j', async (text, paymentDetails) => {
  const { api } = await saveDetails(text);
  expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { paymentDetails } }]);
});

it('refuses a text past the limit beside the field', async () => {
  await saveDetails('x'.repeat(201));
  expect(await screen.findByText(/at most 200 characters/)).toBeOnTheScreen();
});

it('keeps the text when the request fails', async () => {
  await saveDetails('IBAN LI21', {});
  await screen.findByText(/needs a connection/);
  expect(screen.getByDisplayValue('IBAN LI21')).toBeOnTheScreen();
});
