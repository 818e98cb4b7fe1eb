import type {
  Connectivity,
  LocationProvider,
  PlatformAdapters,
  SecureStorage,
} from '@/lib/platform/adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSharing } from './browserSharing';

const LOCATION_TIMEOUT_MS = 10_000;

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

const location: LocationProvider = {
  getCurrentCoordinates: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => {
          if (error.code === error.PERMISSION_DENIED) resolve(null);
          else reject(new Error(`Geolocation failed: ${error.message}`));
        },
        { timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};

export const browserAdapters: PlatformAdapters = {
  apiUrl: `${window.location.origin}/api`,
  secureStorage,
  connectivity,
  createUuid: () => crypto.randomUUID(),
  regionCode: new Intl.Locale(navigator.language).region ?? null,
  languageTags: navigator.languages,
  uses24HourClock: null,
  location,
  sharing: browserSharing,
  // A browser has no screen reader focus apart from the keyboard focus, which an input may hold.
  setAccessibilityFocus: () => undefined,
  RouteMap: null,
  DateTimePicker: BrowserDateTimePicker,
};
