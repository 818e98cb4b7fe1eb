import * as Location from 'expo-location';
import type { LocationProvider } from '../adapters';

const TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout option, and can wait indefinitely for a position. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationProvider = {
  async getCurrentCoordinates() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return null;
    const { coords } = await getPositionWithTimeout();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
