import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import type { DateTimePickerProps, PlatformAdapters } from '@/lib/platform/adapters';

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)` or `'cancel'`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** In-memory adapters whose calls are Jest mocks. `setOnline` simulates a connectivity change. */
export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}) {
  const storedValues = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const adapters: PlatformAdapters = {
    apiUrl: 'http://api.test',
    secureStorage: {
      getItem: jest.fn(async (key) => storedValues.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
      deleteItem: jest.fn(async (key) => void storedValues.delete(key)),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    createUuid: () => randomUUID(),
    regionCode: null,
    languageTags: ['en-US'],
    uses24HourClock: null,
    location: { getCurrentCoordinates: jest.fn().mockResolvedValue(null) },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareViewAsPng: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
    },
    setAccessibilityFocus: jest.fn(),
    RouteMap: null,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };

  function setOnline(value: boolean) {
    isOnline = value;
    connectivityListeners.forEach((listener) => listener(value));
  }

  return { ...adapters, setOnline };
}
