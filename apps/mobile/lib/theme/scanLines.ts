import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useScanLineStore = create(
  persist(() => ({ isEnabled: true }), {
    name: 'pitsplit.scanLines',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useScanLinesEnabled(): boolean {
  return useScanLineStore((state) => state.isEnabled);
}

export function setScanLinesEnabled(isEnabled: boolean): void {
  useScanLineStore.setState({ isEnabled });
}
