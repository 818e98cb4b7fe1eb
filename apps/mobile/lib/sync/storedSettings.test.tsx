import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { useCelebrationQueue } from '@/lib/badges/useCelebrationQueue';
import { useReminderDismissal } from '@/lib/recovery/useReminderDismissal';
import { loadCredentials } from '@/lib/session/credentialStorage';
import { setScanLinesEnabled } from '@/lib/theme/scanLines';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { ACE } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';

// These tests pin the keys and values that installed apps hold. A value without a version field
// never changes its format: a new format takes a new key.

const getAccountKey = (name) => `account/${ACE.id}/${name}`;

/** Mounts `useHook` on storage that holds `storedValues`, and returns its latest result. */
async function renderStoredHook(useHook, storedValues = {}) {
  const result = {};
  const storeResult = (value) => Object.assign(result, value);
  function HookHost() {
    storeResult(useHook());
    return null;
  }
  const entries = Object.entries(storedValues).map(([name, value]) => [getAccountKey(name), value]);
  await renderScreen(HookHost, {
    prepareAccount: () => Promise.all(entries.map((entry) => AsyncStorage.setItem(...entry))),
  });
  await act(() => jest.advanceTimersByTimeAsync(10));
  return result;
}

it('reads credentials as JSON', async () => {
  const { secureStorage } = createFakeAdapters();
  await secureStorage.setItem('credentials', '{"userId":"user-1","token":"secret"}');

  expect(await loadCredentials(secureStorage)).toEqual({ userId: 'user-1', token: 'secret' });
});

it('writes the scan line setting in version 0', async () => {
  setScanLinesEnabled(false);

  const json = await AsyncStorage.getItem('pitsplit.scanLines');
  expect(JSON.parse(json)).toEqual({ state: { isEnabled: false }, version: 0 });
});

it('reads the dismissal of the recovery reminder', async () => {
  const hook = await renderStoredHook(useReminderDismissal, { recoveryReminderDismissed: 'true' });

  expect(hook.isDismissed).toBe(true);
});

it('appends to the comma-separated celebrated badges', async () => {
  const hook = await renderStoredHook(useCelebrationQueue, { celebratedBadges: 'iron_butt' });

  await act(async () => hook.finishCelebrations(['ghost_rider']));

  expect(await AsyncStorage.getItem(getAccountKey('celebratedBadges'))).toBe(
    'iron_butt,ghost_rider',
  );
});
