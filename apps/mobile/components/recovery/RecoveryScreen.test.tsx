import { screen } from '@testing-library/react-native';
import { CredentialStorageError } from '@/lib/session/credentialStorage';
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

test.each([
  [new Error('Network Error'), /needs a connection/],
  [new CredentialStorageError('Keychain is locked'), /couldn’t store your sign-in/],
])('names the cause of %s', async (error, expectedMessage) => {
  const recoverAccount = jest.fn().mockRejectedValue(error);
  await submitCode('ABCDEFGHJKLMNPQRSTUVWXYZ', { session: { recoverAccount } });
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
