import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const pendingInviteSchema = z.object({ code: z.string().nullable() });

type PendingInvite = z.output<typeof pendingInviteSchema>;

/** The code of an invite link, from its arrival until its landing opens. */
export const usePendingInviteStore = create(
  persist((): PendingInvite => ({ code: null }), {
    name: 'pitsplit.pendingInvite',
    storage: createJSONStorage(() => AsyncStorage),
    // A link that arrives while the stored one loads is the newer of the two.
    merge: (stored, current) => ({
      code: current.code ?? pendingInviteSchema.safeParse(stored).data?.code ?? null,
    }),
  }),
);

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code });
}
