import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { Linking } from 'react-native';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';
import { saveCredentials } from '@/lib/session/credentialStorage';
import { createNativeAdapters } from '@/nativeAdapters';
import { installFakeApi } from '../fakeApi';
import { installFakeWebSocket } from '../fakeWebSocket';
import { ACE } from '../fixtures';

// Only the functions that call native code are mocked. Import this module before the app's.
jest.mock('expo-constants', () => {
  const { scheme, plugins } = jest.requireActual('@/app.config').default;
  const [, router] = plugins.find(([name]) => name === 'expo-router');
  const constants = { executionEnvironment: 'bare', expoConfig: { scheme, extra: { router } } };
  return { ...jest.requireActual('expo-constants'), __esModule: true, default: constants };
});
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/lib/theme/useAppFonts', () => ({ useAppFonts: () => true }));

const APP_DIRECTORY = path.join(__dirname, '../../app');
const BOOT_DURATION_MS = 2500;

/** What Metro's `require.context('./app')` returns. */
const routeContext = Object.assign((key) => jest.requireActual(path.join(APP_DIRECTORY, key)), {
  keys: () =>
    readdirSync(APP_DIRECTORY, { recursive: true })
      .filter((fileName) => fileName.endsWith('.tsx'))
      .map((fileName) => `./${fileName}`),
});

afterEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls every listener that was passed to a mocked subscribe function, optionally for `eventName`. */
export async function emitNativeEvent(subscribeMock, event, eventName) {
  const listeners = subscribeMock.mock.calls
    .filter(([firstArgument]) => eventName === undefined || firstArgument === eventName)
    .map((callArguments) => callArguments.at(-1));
  await act(async () => listeners.forEach((listener) => listener(event)));
  await advanceTime();
}

/** Starts the whole app as ACE on the native adapters, from the link `url` if one is given. */
export async function launchNativeApp({ url = null, replies } = {}) {
  jest.useFakeTimers();
  // The router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  const sockets = installFakeWebSocket();
  const api = installFakeApi(replies);
  const adapters = createNativeAdapters('http://api.test');
  await saveCredentials(adapters.secureStorage, { userId: ACE.id, token: 'token' });

  render(
    <PlatformProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </PlatformProvider>,
  );
  await advanceTime();
  await advanceTime(BOOT_DURATION_MS);
  return { api, sockets, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
