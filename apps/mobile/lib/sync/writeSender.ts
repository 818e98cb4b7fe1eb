import type { Limit } from 'p-limit';
import { z } from 'zod';
import { parseApiError } from '@/lib/api/apiError';
import type { Client } from '@/lib/api/generated/client';
import { getResource, getWriteKind, type PendingWrite, type WriteProgress } from './pendingWrite';
import { detachWrites } from './queueActions';
import { findNextWrite } from './writeOrder';
import type { WriteQueue } from './writeQueue';

/** After this many 500s for one write, the writes that do not depend on it may pass it. */
const SERVER_ERROR_LIMIT = 3;

/** Distinguishes the API's reply from other JSON. No other field is read, so a newer server's cannot fail. */
const recordReplySchema = z.object({ id: z.string() });

/** Makes the API call for one write. The write's id lets the server recognise a retry. */
export async function sendWrite(client: Client, write: PendingWrite): Promise<void> {
  const headers = { 'idempotency-key': write.id };
  const request = { client, headers, responseValidator: undefined };
  const { status, data } = await getResource(write).sendWrite(request, write);
  if (status !== 204) recordReplySchema.parse(data);
}

/** The write's progress after `error`. It stays `attempted` unless the API gave a final answer. */
function getProgressAfterError(write: PendingWrite, error: unknown): Partial<WriteProgress> {
  const apiError = parseApiError(error);
  if (!apiError) return {};
  const { status, code } = apiError;
  if (status === 500) return { serverErrorCount: write.serverErrorCount + 1 };
  if (status > 500 || status === 401 || status === 408 || status === 429) return {};
  const isAlreadyRemoved = code === 'not_found' && getWriteKind(write).action === 'remove';
  const isDone = isAlreadyRemoved || code === 'already_applied';
  return isDone ? { status: 'acknowledged' } : { status: 'failed', failureCode: code };
}

/**
 * Returns the function that sends writes in order until none is sendable, and rejects when one of
 * them needs a retry. Each write runs under `runExclusively`.
 */
export function createWriteSender(client: Client, queue: WriteQueue, runExclusively: Limit) {
  function updateProgress(write: PendingWrite, progress: Partial<WriteProgress>): Promise<void> {
    return queue.applyChange((writes) => {
      const detachedWrites = progress.status === 'failed' ? detachWrites(writes, write) : [];
      return { put: [...detachedWrites, { ...write, ...progress }] };
    });
  }

  async function claimNextWrite(skippedIds: Set<string>): Promise<PendingWrite | undefined> {
    let claimedWrite: PendingWrite | undefined;
    await queue.applyChange((writes) => {
      const write = findNextWrite(writes, skippedIds);
      if (!write) return {};
      claimedWrite = { ...write, status: 'attempted' };
      return write.status === 'queued' ? { put: [claimedWrite] } : {};
    });
    return claimedWrite;
  }

  /** Returns false when no write is sendable. Adds a write that others may pass to `skippedErrors`. */
  async function sendNextWrite(skippedErrors: Map<string, unknown>): Promise<boolean> {
    const write = await claimNextWrite(new Set(skippedErrors.keys()));
    if (!write) return false;
    try {
      await sendWrite(client, write);
    } catch (error) {
      const progress = getProgressAfterError(write, error);
      await updateProgress(write, progress);
      if ((progress.serverErrorCount ?? 0) >= SERVER_ERROR_LIMIT)
        skippedErrors.set(write.id, error);
      else if (!progress.status) throw error;
      return true;
    }
    await updateProgress(write, { status: 'acknowledged' });
    return true;
  }

  return async function sendWrites(signal: AbortSignal): Promise<void> {
    const skippedErrors = new Map<string, unknown>();
    let hasSentWrite = true;
    while (hasSentWrite && !signal.aborted) {
      hasSentWrite = await runExclusively(sendNextWrite, skippedErrors);
    }
    for (const error of skippedErrors.values()) throw error;
  };
}
