import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { renderScreen } from '@/test/renderScreen';
import { AboutSection } from './AboutSection';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const SUPPORT = { operatorName: 'Example Ltd', supportContact: 'help@example.com' };

const renderSection = (support) =>
  renderScreen(AboutSection, { replies: { 'GET /support': support } });

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

test.each([
  [/Privacy policy/, 'http://api.test/privacy'],
  [/How deletion works/, 'http://api.test/account-deletion'],
  [/help@example.com/, 'mailto:help@example.com'],
])('the link %s opens %s', async (name, expectedUrl) => {
  const { user } = await renderSection(SUPPORT);
  await user.press(await screen.findByRole('link', { name }));
  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('shows the address when no mail app opens', async () => {
  openURL.mockRejectedValue(new Error('No handler for mailto'));
  const { user } = await renderSection(SUPPORT);
  await user.press(await screen.findByRole('link', { name: /Contact support/ }));
  expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});

test('retries a failed request for the contact', async () => {
  const { user, api } = await renderSection(undefined);
  const retryButton = await screen.findByRole('button', { name: /Tap to try again/ });
  api.replies['GET /support'] = SUPPORT;
  await user.press(retryButton);
  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});

test('states that the server has no contact', async () => {
  await renderSection({ operatorName: null, supportContact: null });
  expect(await screen.findByText('This server has no contact address')).toBeOnTheScreen();
});
