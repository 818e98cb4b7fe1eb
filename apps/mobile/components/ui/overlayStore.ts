import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** A suspended overlay belongs to an unfocused screen. It is hidden and keeps its state. */
  status: 'open' | 'suspended' | 'closing';
  onClose: () => void;
}

/** The mounted overlays, from bottom to top. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

export function setOverlay(nextEntry: OverlayEntry): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.some((entry) => entry.id === nextEntry.id)
      ? entries.map((entry) => (entry.id === nextEntry.id ? nextEntry : entry))
      : [...entries, nextEntry],
  }));
}

/** A suspended overlay stays hidden, without an exit transition. */
export function markOverlayClosing(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.id === id && entry.status === 'open' ? { ...entry, status: 'closing' } : entry,
    ),
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ entries }) => entries.some((entry) => entry.status === 'open'));
}
