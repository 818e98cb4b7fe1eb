import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import type { Account } from './account';
import { openEventStream } from '@/lib/sync/eventStream';
import type { RefreshScope } from '@/lib/sync/refreshQueries';

/** Syncs `account` at start, on each server event, on reconnect and on return to the foreground. */
export function useBackgroundSync({ token, engine, queue }: Account): void {
  const { apiUrl, connectivity } = usePlatform();

  useEffect(() => {
    let closeEventStream: (() => void) | undefined;

    // The sync that sends a write also refreshes what it changed.
    function handleChange(scope: RefreshScope, writeId?: string) {
      const isOwnWrite = queue.store.getState().writes.some(({ id }) => id === writeId);
      if (!isOwnWrite) void engine.requestPartialSync(scope);
    }

    // A socket rarely survives a network change or the background, and may not report that.
    function restartEventStream() {
      closeEventStream?.();
      closeEventStream = openEventStream({ apiUrl, token, onChange: handleChange });
      void engine.requestSync();
    }

    restartEventStream();
    const unsubscribeConnectivity = connectivity.subscribe((hasNetwork) => {
      if (hasNetwork === engine.status.getState().hasNetwork) return;
      engine.status.setState({ hasNetwork });
      restartEventStream();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') restartEventStream();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      closeEventStream?.();
    };
  }, [apiUrl, connectivity, engine, queue, token]);
}
