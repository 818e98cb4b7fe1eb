import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { createSessionStore, type SessionState } from './sessionStore';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { apiUrl, secureStorage, createUuid } = usePlatform();
  const [store] = useState(() =>
    createSessionStore({
      apiUrl,
      secureStorage,
      createUuid,
      storage: AsyncStorage,
      getNowMs: () => Date.now(),
    }),
  );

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
