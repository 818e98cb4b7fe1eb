import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Gives the test Android's back button, which calls handlers from the newest until one returns
 * true. Returns the function that presses it. `jest.restoreAllMocks()` reverts it.
 */
export function installFakeBackHandler() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(() => void [...handlers].reverse().some((handler) => handler()));
}
