import type { TrackedWrite } from './projection/trackWrites';
import type { ConnectionState } from '@/lib/queries/useSyncStatus';

export interface SyncSummary {
  kind: 'failed' | 'offline' | 'error' | 'sending' | 'synced';
  /** A few words, for a heading or a row's value. */
  label: string;
  message: string;
}

export function formatChangeCount(count: number): string {
  return `${count}\u00a0${count === 1 ? 'change' : 'changes'}`;
}

/** The most urgent fact about the queue and the connection. */
export function summarizeSync(
  unsentWrites: readonly TrackedWrite[],
  connectionState: ConnectionState,
): SyncSummary {
  const failedCount = unsentWrites.filter((write) => write.state === 'failed').length;
  if (failedCount > 0) {
    const message = `${formatChangeCount(failedCount)} couldn’t be saved.`;
    return { kind: 'failed', label: `${failedCount} failed`, message };
  }

  const hasUnsentWrites = unsentWrites.length > 0;
  const changeCount = formatChangeCount(unsentWrites.length);
  const consequence = hasUnsentWrites ? `${changeCount} waiting to send.` : 'Showing saved data.';
  switch (connectionState) {
    case 'offline':
      return { kind: 'offline', label: 'No signal', message: `Offline. ${consequence}` };
    case 'error': {
      const message = `The server is having trouble. ${consequence}`;
      return { kind: 'error', label: 'Retrying', message };
    }
    case 'online':
      return hasUnsentWrites
        ? { kind: 'sending', label: 'Sending', message: `Sending ${changeCount}.` }
        : { kind: 'synced', label: 'Up to date', message: 'Everything is saved.' };
  }
}
