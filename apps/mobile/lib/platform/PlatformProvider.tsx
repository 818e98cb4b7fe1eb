import { createContext, useContext, type PropsWithChildren } from 'react';
import type { PlatformAdapters } from './adapters';

const PlatformContext = createContext<PlatformAdapters | null>(null);

export function PlatformProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: PlatformAdapters }>) {
  return <PlatformContext value={adapters}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (adapters === null) throw new Error('usePlatform must be called inside a PlatformProvider');
  return adapters;
}
