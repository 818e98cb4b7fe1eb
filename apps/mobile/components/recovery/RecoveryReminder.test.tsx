import { screen } from '@testing-library/react-native';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { ACE, buildProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { RecoveryReminder } from './RecoveryReminder';

const DISMISSAL_KEY = `${getAccountKeyPrefix(ACE.id)}recoveryReminderDismissed`;

function renderReminder(hasBalance, options) {
  return renderScreen(() => <RecoveryReminder hasBalance={hasBalance} />, options);
}

test.each([
  ['without a balance', false, {}],
  ['with a code', true, { replies: { 'GET /me': buildProfile({ hasRecoveryCode: true }) } }],
  [
    'once dismissed',
    true,
    { prepareAccount: ({ storage }) => storage.setItem(DISMISSAL_KEY, 'true') },
  ],
])('is hidden %s', async (_description, hasBalance, options) => {
  await renderReminder(hasBalance, options);
  await expect(screen.findByText('Save your game')).rejects.toThrow();
});

test('stores a dismissal for the account', async () => {
  const { user, account } = await renderReminder(true);
  await user.press(await screen.findByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText('Save your game')).toBeNull();
  expect(await account.storage.getItem(DISMISSAL_KEY)).not.toBeNull();
});

test('disappears once a code is confirmed', async () => {
  const { user, api } = await renderReminder(true);
  api.replies['POST /me/recovery-code/pending'] = { recoveryCode: 'ABCD-EFGH-JKLM-NPQR-STUV-WXYZ' };
  api.replies['POST /me/recovery-code/confirm'] = buildProfile({ hasRecoveryCode: true });
  await user.press(await screen.findByRole('button', { name: 'Get a recovery code' }));
  await user.press(screen.getByRole('button', { name: 'Create code' }));
  await user.press(await screen.findByRole('button', { name: 'I’ve saved it' }));

  await screen.findByText('Your recovery code is set.');
  expect(screen.queryByText('Save your game')).toBeNull();
});
