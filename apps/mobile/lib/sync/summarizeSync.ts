import { parseApiError } from '@/lib/api/apiError';
import { formatCount } from '@/lib/formatCount';
import type { SyncStatus } from './syncEngine';

/**
 * How the latest sync ended.
 * - `offline`: it failed, and the phone has no network.
 * - `unreachable`: the phone has a network, but the API did not answer.
 * - `error`: the API answered with an error.
 */
export type ConnectionState = 'online' | 'offline' | 'unreachable' | 'error';

export interface SyncSummary {
  kind: 'failed' | 'disconnected' | 'sending' | 'synced';
  /** A few words, for a heading or a row's value. */
  label: string;
  /** Set while writes wait for the user. */
  failureMessage: string | null;
  /** Set while the latest sync has failed. */
  connectionMessage: string | null;
  message: string;
}

export const CONNECTION_PROBLEMS = {
  offline: { label: 'No signal', cause: 'Offline.' },
  unreachable: { label: 'Retrying', cause: 'Can’t reach the server.' },
  error: { label: 'Retrying', cause: 'The server is having trouble.' },
};

export function getConnectionState({ error, hasNetwork }: SyncStatus): ConnectionState {
  if (error === null) return 'online';
  if (parseApiError(error)) return 'error';
  return hasNetwork ? 'unreachable' : 'offline';
}

export function formatChangeCount(count: number): string {
  return formatCount(count, 'change');
}

/** `failedCount` writes wait for the user, and `pendingCount` writes are on their way. */
export function summarizeSync(
  { failedCount, pendingCount }: { failedCount: number; pendingCount: number },
  connectionState: ConnectionState,
): SyncSummary {
  const problem = connectionState === 'online' ? null : CONNECTION_PROBLEMS[connectionState];
  const pendingChanges = formatChangeCount(pendingCount);
  const consequence =
    pendingCount > 0 ? `${pendingChanges} waiting to send.` : 'Showing saved data.';
  const connectionMessage = problem && `${problem.cause} ${consequence}`;
  const failureMessage =
    failedCount > 0 ? `${formatChangeCount(failedCount)} couldn’t be saved.` : null;
  const message = [failureMessage, connectionMessage].filter(Boolean).join(' ');
  const summary = { failureMessage, connectionMessage, message };

  if (failureMessage) return { ...summary, kind: 'failed', label: `${failedCount} failed` };
  if (problem) return { ...summary, kind: 'disconnected', label: problem.label };
  return pendingCount > 0
    ? { ...summary, kind: 'sending', label: 'Sending', message: `Sending ${pendingChanges}.` }
    : { ...summary, kind: 'synced', label: 'Up to date', message: 'Everything is saved.' };
}
