import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
});

test('returns the position when permission is granted', async () => {
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 47.1, longitude: 9.5 } });
  await expect(location.getCurrentCoordinates()).resolves.toEqual({ lat: 47.1, lng: 9.5 });
});

test('returns null when permission is refused', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  await expect(location.getCurrentCoordinates()).resolves.toBeNull();
});

test('rejects when location services fail', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is disabled'));
  await expect(location.getCurrentCoordinates()).rejects.toThrow('Location is disabled');
});

test('rejects when no position arrives before the timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
  const assertion = expect(location.getCurrentCoordinates()).rejects.toThrow('No position within');
  await jest.runAllTimersAsync();
  await assertion;
});
