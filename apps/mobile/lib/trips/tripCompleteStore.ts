import { create } from 'zustand';

const useTripCompleteStore = create(() => ({ isVisible: false }));

/** True from the moment that a trip is confirmed until its celebration has closed. */
export function useIsTripCompleteVisible(): boolean {
  return useTripCompleteStore((state) => state.isVisible);
}

export function setTripCompleteVisible(isVisible: boolean): void {
  useTripCompleteStore.setState({ isVisible });
}
