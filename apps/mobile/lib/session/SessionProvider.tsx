import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { PlatformAdapters } from '@/lib/platform/adapters';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { createSessionStore, type SessionState } from './sessionStore';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

// Android remounts the root when it recreates the activity, and keeps the JavaScript runtime. A
// second store would open the write queue again, and the two would overwrite each other's keys.
const storesByAdapters = new WeakMap<PlatformAdapters, StoreApi<SessionState>>();

function getSessionStore(adapters: PlatformAdapters): StoreApi<SessionState> {
  const { apiUrl, languageTags, secureStorage, createUuid } = adapters;
  const store =
    storesByAdapters.get(adapters) ??
    createSessionStore({
      apiUrl,
      languageTags,
      secureStorage,
      createUuid,
      storage: AsyncStorage,
      getNowMs: () => Date.now(),
    });
  storesByAdapters.set(adapters, store);
  return store;
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const store = getSessionStore(usePlatform());

  useEffect(() => {
    void store.getState().startSession();
  }, [store]);

  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession was called outside SessionProvider');
  return useStore(store);
}
