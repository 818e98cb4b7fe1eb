import { renderHook, waitFor } from '@testing-library/react-native';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { ACE } from '@/test/fixtures';
import { saveCredentials } from './credentialStorage';
import { SessionProvider, useSession } from './SessionProvider';

async function mountAndUnmount(adapters) {
  const { result, unmount } = renderHook(useSession, {
    wrapper: ({ children }) => (
      <PlatformProvider adapters={adapters}>
        <SessionProvider>{children}</SessionProvider>
      </PlatformProvider>
    ),
  });
  await waitFor(() => expect(result.current.account).not.toBeNull());
  unmount();
  return result.current.account;
}

test('a remount of the root keeps the open write queue', async () => {
  const adapters = createFakeAdapters();
  await saveCredentials(adapters.secureStorage, { userId: ACE.id, token: 'token' });

  const firstAccount = await mountAndUnmount(adapters);
  const secondAccount = await mountAndUnmount(adapters);

  expect(secondAccount.queue).toBe(firstAccount.queue);
});
