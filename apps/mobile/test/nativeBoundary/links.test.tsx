import { advanceTime, emitNativeEvent, launchNativeApp } from './launchNativeApp';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FRIEND_INVITE } from '../inviteFixtures';

const INVITE_URL = 'pitsplit://invite/K7QM2Y';

const replies = {
  'POST /invites/preview': ({ body }) => (body.code === 'K7QM2Y' ? FRIEND_INVITE : undefined),
};

const openLink = (url) => emitNativeEvent(Linking.addEventListener, { url }, 'url');

async function openNameSheet() {
  const { user } = await launchNativeApp({ url: 'pitsplit://profile', replies });
  await user.press(screen.getByRole('button', { name: 'Change name' }));
  await user.type(screen.getByLabelText('Player name'), ' II');
  return user;
}

test.each([INVITE_URL, 'https://api.example.com/invite/K7QM2Y'])(
  '%s opens its landing on a cold start',
  async (url) => {
    await launchNativeApp({ url, replies });
    expect(await screen.findByText('Bea invites you')).toBeOnTheScreen();
  },
);

test('Back leads Home after a cold start from a link', async () => {
  const { user } = await launchNativeApp({ url: INVITE_URL });
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Ledger' })).toBeSelected();
});

test('the sitemap link shows the not-found screen', async () => {
  await launchNativeApp({ url: 'pitsplit://_sitemap' });
  expect(screen.getByText('Off the map')).toBeOnTheScreen();
});

describe('on a warm start with a sheet open', () => {
  test('the linked screen is usable', async () => {
    await openNameSheet();
    await openLink(INVITE_URL);
    expect(await screen.findByText('Bea invites you')).toBeOnTheScreen();
  });

  test('the sheet is hidden', async () => {
    await openNameSheet();
    await openLink(INVITE_URL);
    expect(screen.queryByLabelText('Player name')).toBeNull();
  });

  test("the sheet's dialog is hidden", async () => {
    const user = await openNameSheet();
    await user.press(screen.getByRole('button', { name: 'Close' }));
    const dialogTitle = screen.getByRole('heading').children.join('');
    await openLink(INVITE_URL);
    expect(screen.queryByText(dialogTitle)).toBeNull();
  });

  test('Back restores the sheet with its typed text', async () => {
    const user = await openNameSheet();
    await openLink(INVITE_URL);
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime();
    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Ace II');
  });
});
