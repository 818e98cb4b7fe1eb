import { screen } from '@testing-library/react-native';
import { buildProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { NameEntryScreen } from './NameEntryScreen';

async function submitName(name, options = { replies: { 'PATCH /me': buildProfile() } }) {
  const view = await renderScreen(NameEntryScreen, options);
  await view.user.paste(screen.getByLabelText('Player name'), name);
  await view.user.press(screen.getByRole('button', { name: 'Start' }));
  return view;
}

test('sends the trimmed name with the region’s currency and distance unit', async () => {
  const { api } = await submitName(' Zoë ', { adapters: { regionCode: 'GB' } });
  expect(api.listRequests('PATCH /me')[0].body).toEqual({
    displayName: 'Zoë',
    currency: 'GBP',
    distanceUnit: 'mi',
  });
});

test('measures a name in code points', async () => {
  const { api } = await submitName('🏁'.repeat(16));
  expect(api.listRequests('PATCH /me')).toHaveLength(1);
});

test.each([
  ['  ', 'Enter a name.'],
  ['A'.repeat(17), 'Use at most 16 characters. This has 17.'],
])('rejects %j', async (name, expectedMessage) => {
  await submitName(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the name when the request fails', async () => {
  await submitName('Ace', {});
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Ace');
});

test('says that unsent writes are kept after a sign-out', async () => {
  await renderScreen(NameEntryScreen, { session: { signOutNotice: { unsentWriteCount: 2 } } });
  expect(screen.getByText(/This phone keeps 2\schanges not sent yet/)).toBeOnTheScreen();
});
