import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OverlayEntry {
  id: string;
  content: ReactNode;
  isClosing: boolean;
}

/** The mounted overlays, from bottom to top. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

export function showOverlay(id: string, content: ReactNode): void {
  const nextEntry = { id, content, isClosing: false };
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.some((entry) => entry.id === id)
      ? entries.map((entry) => (entry.id === id ? nextEntry : entry))
      : [...entries, nextEntry],
  }));
}

export function markOverlayClosing(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ entries }) => entries.some((entry) => !entry.isClosing));
}
