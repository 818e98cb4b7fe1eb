import { create } from 'zustand';

/** The code of an invite link that arrived before the user had a name. */
export const usePendingInviteStore = create<{ code: string | null }>(() => ({ code: null }));

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code });
}
