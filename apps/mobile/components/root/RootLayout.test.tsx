import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { saveCredentials } from '@/lib/session/credentialStorage';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { installFakeApi } from '@/test/fakeApi';
import { installFakeWebSocket } from '@/test/fakeWebSocket';
import { ACE, buildProfile } from '@/test/fixtures';
import { renderRouter } from '@/test/renderRouter';
import { RootLayout } from './RootLayout';

jest.mock('@/lib/theme/useAppFonts', () => ({ useAppFonts: () => true }));

const APP_DIRECTORY = path.join(__dirname, '../../app');
const UNNAMED_USER = {
  'POST /auth/anonymous': { token: 'token' },
  'GET /me': buildProfile({ displayName: null, inviteCode: null }),
};
const UNGUARDED_ROUTES = /_layout|name-entry|recovery|invite\/|not-found/;
const GUARDED_URLS = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !UNGUARDED_ROUTES.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx$/g, '').replace('[id]', ACE.id)}`);

afterEach(() => AsyncStorage.clear());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchApp({
  replies,
  url = '/',
  hasToken,
  adapters = createFakeAdapters(),
  overrides,
}) {
  jest.useFakeTimers();
  installFakeWebSocket();
  const api = installFakeApi(replies);
  if (hasToken) await saveCredentials(adapters.secureStorage, { userId: ACE.id, token: 'token' });
  const Layout = () => (
    <PlatformProvider adapters={adapters}>
      <RootLayout />
    </PlatformProvider>
  );
  renderRouter(
    { appDir: APP_DIRECTORY, overrides: { _layout: Layout, ...overrides } },
    { initialUrl: url },
  );
  await advanceTime(100);
  return { api };
}

const queryLedgerTab = () => screen.queryByRole('tab', { name: 'Ledger' });

test('hides the app from screen readers until the intro ends', async () => {
  await launchApp({ hasToken: true });
  expect(screen.getByText('INSERT COIN')).toBeOnTheScreen();
  expect(queryLedgerTab()).toBeNull();

  await advanceTime(2000);
  expect(queryLedgerTab()).toBeOnTheScreen();
});

test('skips the intro on a tap', async () => {
  await launchApp({ hasToken: true });
  fireEvent.press(screen.getByRole('button', { name: 'Skip intro' }));
  expect(queryLedgerTab()).toBeOnTheScreen();
});

test('goes Home with a stored token once the profile request passes 8 s', async () => {
  await launchApp({ hasToken: true, replies: { 'GET /me': () => new Promise(() => undefined) } });
  await advanceTime(7000);
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();

  await advanceTime(1100);
  expect(queryLedgerTab()).toBeOnTheScreen();
});

test('names the phone’s storage when the keychain cannot be read', async () => {
  const adapters = createFakeAdapters();
  adapters.secureStorage.getItem.mockRejectedValue(new Error('Keychain is locked'));
  await launchApp({ adapters });
  await advanceTime(2000);
  expect(screen.getByText(/couldn’t use this phone’s storage/)).toBeOnTheScreen();
});

test.each(GUARDED_URLS)('shows Name Entry in place of %s before a name exists', async (url) => {
  await launchApp({ replies: UNNAMED_USER, url });
  await advanceTime(2000);
  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
});

test('keeps an invite link that arrives during Name Entry', async () => {
  const { api } = await launchApp({ replies: UNNAMED_USER });
  await advanceTime(2000);
  act(() => router.navigate('/invite/K7QM2Y'));
  await advanceTime(100);

  api.replies['GET /me'] = api.replies['PATCH /me'] = buildProfile();
  fireEvent.changeText(screen.getByLabelText('Player name'), 'Ace');
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await screen.findByRole('heading', { name: 'Invite' });
  expect(screen).toHavePathnameWithParams('/accept-invite?code=K7QM2Y');
});

test('opens an invite link on top of the current screen', async () => {
  await launchApp({ hasToken: true });
  await advanceTime(2000);
  act(() => router.push('/sync'));
  act(() => router.navigate('/invite/K7QM2Y'));
  await screen.findByRole('heading', { name: 'Invite' });
  expect(screen).toHavePathnameWithParams('/accept-invite?code=K7QM2Y');

  act(() => router.back());
  expect(screen).toHavePathname('/sync');
});

test('recovers from a render error on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await launchApp({ hasToken: true, overrides: { '(tabs)/index': UnstableScreen } });
  await advanceTime(2000);

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
