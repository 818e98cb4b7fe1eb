import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { requestElectricTheme } from './useTheme';

/** Applies the electric theme to the whole app while `isElectric` and the screen is focused. */
export function useElectricTheme(isElectric: boolean): void {
  useFocusEffect(
    useCallback(() => (isElectric ? requestElectricTheme() : undefined), [isElectric]),
  );
}
