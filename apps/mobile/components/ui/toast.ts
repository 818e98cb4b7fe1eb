import { create } from 'zustand';

import type { Action } from './action';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  actions?: Action[];
}

interface ToastState {
  toast: Toast | null;
  /** The height that the focused screen's footer, tab bar and safe area occupy. */
  bottomOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function setToastBottomOffset(bottomOffset: number): void {
  useToastStore.setState({ bottomOffset });
}
