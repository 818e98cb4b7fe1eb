import { setRegionalFormat } from '@pitsplit/shared';
import { ExpoRoot } from 'expo-router';
import type { PlatformAdapters } from '@/lib/platform/adapters';
import { PlatformProvider } from '@/lib/platform/PlatformProvider';

/** Returns the root component, which runs the routes in `app/` on the given adapters. */
export function createApp(adapters: PlatformAdapters) {
  setRegionalFormat(adapters);
  return function App() {
    return (
      <PlatformProvider adapters={adapters}>
        <ExpoRoot context={require.context('./app')} />
      </PlatformProvider>
    );
  };
}
