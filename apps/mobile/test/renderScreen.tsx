import { act, userEvent } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from './renderRouter';
import { createStore } from 'zustand';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { AccountProvider } from '@/lib/session/AccountProvider';
import { SessionContext } from '@/lib/session/SessionProvider';
import { createFakeAdapters } from './fakeAdapters';
import { installFakeApi } from './fakeApi';
import { createFakeRoutingService } from './fakeRoutingService';
import { installFakeWebSocket } from './fakeWebSocket';
import { openTestAccount } from './openTestAccount';

/**
 * Renders `Screen` for the signed-in user ACE, on the real queue and query cache, with fake timers.
 *
 * - `replies`: what the API answers. See `installFakeApi`.
 * - `route`, `url`: the screen's route file and address, such as "trips/[id]" and "/trips/1".
 * - `otherRoutes`: further route files. Any other address renders nothing.
 * - `adapters`: overrides of the fake platform adapters.
 * - `prepareAccount`: runs before the first render, to queue writes or fill the cache.
 */
export async function renderScreen(Screen, options = {}) {
  const { replies, route = 'index', url = '/', otherRoutes, prepareAccount } = options;
  jest.useFakeTimers();
  const api = installFakeApi(replies);
  const sockets = installFakeWebSocket();
  const adapters = createFakeAdapters(options.adapters);
  const account = { ...(await openTestAccount()), routing: createFakeRoutingService() };
  const session = {
    account,
    failure: null,
    signOutNotice: null,
    startSession: jest.fn(),
    recoverAccount: jest.fn(),
    deleteAccount: jest.fn(),
    ...options.session,
  };
  const sessionStore = createStore(() => session);
  await prepareAccount?.(account, api);

  function Layout() {
    return (
      <PlatformProvider adapters={adapters}>
        <SessionContext value={sessionStore}>
          <AccountProvider account={account}>
            <ThemeRoot>
              <Stack screenOptions={{ headerShown: false }} />
            </ThemeRoot>
          </AccountProvider>
        </SessionContext>
      </PlatformProvider>
    );
  }

  const EmptyScreen = () => null;
  renderRouter(
    {
      _layout: Layout,
      index: EmptyScreen,
      '[...rest]': EmptyScreen,
      ...otherRoutes,
      [route]: Screen,
    },
    { initialUrl: url },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { user, api, account, adapters, session, sockets };
}
