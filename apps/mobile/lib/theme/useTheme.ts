import { create } from 'zustand';

import { defaultTheme, electricTheme, type Theme } from './themes';

// A count rather than a flag: during navigation, the next screen can request the electric theme
// before the previous screen releases it.
const useThemeStore = create(() => ({ electricRequestCount: 0 }));

function addElectricRequests(delta: number): void {
  useThemeStore.setState((state) => ({ electricRequestCount: state.electricRequestCount + delta }));
}

/** Activates the electric theme until the returned function is called. */
export function requestElectricTheme(): () => void {
  addElectricRequests(1);
  return () => addElectricRequests(-1);
}

export function useTheme(): Theme {
  return useThemeStore((state) => (state.electricRequestCount > 0 ? electricTheme : defaultTheme));
}
