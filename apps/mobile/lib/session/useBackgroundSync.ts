import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import type { Account } from './account';
import { openEventStream } from '@/lib/sync/eventStream';

/** Syncs `account` at start, on each server event, on reconnect and on return to the foreground. */
export function useBackgroundSync({ token, engine }: Account): void {
  const { apiUrl, connectivity } = usePlatform();

  useEffect(() => {
    const requestSync = () => void engine.requestSync();
    let closeEventStream: (() => void) | undefined;

    // A socket rarely survives a network change or the background, and may not report that.
    function reconnect() {
      closeEventStream?.();
      closeEventStream = openEventStream({ apiUrl, token, onChange: requestSync });
      requestSync();
    }

    reconnect();
    let wasOnline = true;
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline !== wasOnline) reconnect();
      wasOnline = isOnline;
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') reconnect();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      closeEventStream?.();
    };
  }, [apiUrl, connectivity, engine, token]);
}
