import { LIMITS } from '@pitsplit/shared';
import pLimit from 'p-limit';
import { parseApiError } from '@/lib/api/apiError';
import { getLedger, type Ledger } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import type { PendingWrite, WriteProgress } from './pendingWrite';
import { sendWrite } from './sendWrite';
import { findNextWrite } from './writeOrder';
import type { WriteQueue } from './writeQueue';

/** After this many 500s for one write, the writes that do not depend on it may pass it. */
const SERVER_ERROR_LIMIT = 3;

export interface WriteSender {
  /** Sends writes in order until none is sendable. Rejects when one of them needs a retry. */
  sendWrites: (signal: AbortSignal) => Promise<void>;
  /** Fetches the ledger, with `appliedWriteIds` naming exactly the queued writes that it includes. */
  fetchLedger: (signal: AbortSignal) => Promise<Ledger>;
}

/** The write's progress after `error`. It stays `attempted` unless the API gave a final answer. */
function getProgressAfterError(write: PendingWrite, error: unknown): Partial<WriteProgress> {
  const apiError = parseApiError(error);
  if (!apiError) return {};
  const { status, code } = apiError;
  if (status === 500) return { serverErrorCount: write.serverErrorCount + 1 };
  if (status > 500 || status === 401 || status === 408 || status === 429) return {};
  if (code === 'not_found' && write.kind.endsWith('.delete')) return { status: 'acknowledged' };
  return { status: 'failed', failureCode: code };
}

export function createWriteSender(client: Client, queue: WriteQueue): WriteSender {
  // A write never starts during a ledger read. If one did, the reply could include a write that the
  // request did not ask about, and the screen would count it twice.
  const runExclusively = pLimit(1);

  function updateProgress(writeId: string, progress: Partial<WriteProgress>): Promise<void> {
    return queue.applyChange((writes) => ({
      put: writes.filter(({ id }) => id === writeId).map((write) => ({ ...write, ...progress })),
    }));
  }

  async function claimNextWrite(skippedIds: Set<string>): Promise<PendingWrite | undefined> {
    let nextWrite: PendingWrite | undefined;
    await queue.applyChange((writes) => {
      nextWrite = findNextWrite(writes, skippedIds);
      return nextWrite?.status === 'queued' ? { put: [{ ...nextWrite, status: 'attempted' }] } : {};
    });
    return nextWrite;
  }

  /** Returns false when no write is sendable. Adds a write that others may pass to `skippedErrors`. */
  async function sendNextWrite(skippedErrors: Map<string, unknown>): Promise<boolean> {
    const write = await claimNextWrite(new Set(skippedErrors.keys()));
    if (!write) return false;
    try {
      await sendWrite(client, write);
    } catch (error) {
      const progress = getProgressAfterError(write, error);
      await updateProgress(write.id, progress);
      if ((progress.serverErrorCount ?? 0) >= SERVER_ERROR_LIMIT)
        skippedErrors.set(write.id, error);
      else if (!progress.status) throw error;
      return true;
    }
    await updateProgress(write.id, { status: 'acknowledged' });
    return true;
  }

  async function sendWrites(signal: AbortSignal): Promise<void> {
    const skippedErrors = new Map<string, unknown>();
    let hasSentWrite = true;
    while (hasSentWrite && !signal.aborted) {
      hasSentWrite = await runExclusively(sendNextWrite, skippedErrors);
    }
    for (const error of skippedErrors.values()) throw error;
  }

  function listWriteIds(status: WriteProgress['status']): string[] {
    const { writes } = queue.store.getState();
    return writes.filter((write) => write.status === status).map((write) => write.id);
  }

  async function fetchLedger(signal: AbortSignal): Promise<Ledger> {
    const acknowledgedIds = listWriteIds('acknowledged');
    const failedIds = listWriteIds('failed');
    const sentIds = [...failedIds, ...listWriteIds('attempted')].slice(-LIMITS.ledgerWriteIds);
    const query = sentIds.length > 0 ? { writeIds: sentIds.join(',') } : {};
    const { data } = await getLedger({ client, query, signal });

    // An attempt that timed out can still reach the server, and succeed, after a retry was refused.
    for (const writeId of failedIds.filter((id) => data.appliedWriteIds.includes(id))) {
      await updateProgress(writeId, { status: 'attempted', failureCode: null });
    }
    return { ...data, appliedWriteIds: [...acknowledgedIds, ...data.appliedWriteIds] };
  }

  return { sendWrites, fetchLedger: (signal) => runExclusively(fetchLedger, signal) };
}
