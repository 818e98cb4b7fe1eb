import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/test/renderScreen';
import { RecoveryScreen } from './RecoveryScreen';

async function submitCode(text, options) {
  const view = await renderScreen(RecoveryScreen, options);
  await view.user.paste(screen.getByLabelText('Recovery code'), text);
  await view.user.press(screen.getByRole('button', { name: 'Restore account' }));
  return view;
}

test('restores with the code as people type it', async () => {
  const { session } = await submitCode('abcd-efgh-jklm npqr stuv wxyz');
  expect(session.recoverAccount).toHaveBeenCalledWith('ABCDEFGHJKLMNPQRSTUVWXYZ');
});

test('names the length of an incomplete code', async () => {
  await submitCode('ABCD-EFGH');
  expect(await screen.findByText('A code has 24 characters. This has 8.')).toBeOnTheScreen();
});

test('shows the cause of a failed request', async () => {
  const recoverAccount = jest.fn().mockRejectedValue(new Error('Network Error'));
  await submitCode('ABCDEFGHJKLMNPQRSTUVWXYZ', { session: { recoverAccount } });
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
