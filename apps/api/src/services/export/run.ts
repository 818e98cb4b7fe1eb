import { Readable } from 'node:stream';
import { createUserLabeler, type UserLabeler } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { users } from '../../db/schema';
import { requireFound } from '../../errors';
import { EXPORT_LIMITS } from '../../limits';
import type { ExportQuery } from '../../schemas/export';
import { splitIntoBatches } from '../batches';
import { listContacts } from '../contacts';
import { getCounterparty } from '../ledger/activity';
import { UserQueue } from '../user-queue';
import { createCellFactory, encodeHeader, encodeRows } from './csv';
import { openGroupFile } from './group-file';
import { openPersonalFile } from './personal-file';

const LINES_PER_CHUNK = 200;

const userQueue = new UserQueue();
const limitOpenFiles = pLimit(EXPORT_LIMITS.openFiles);
const limitSnapshots = pLimit(EXPORT_LIMITS.snapshots);

interface ExportRequest {
  userId: string;
  query: ExportQuery;
  /** Cancels the export while it is queued, and between batches. */
  signal: AbortSignal;
}

/** Encodes each batch at once, so that only the file's text is kept. */
async function listChunks(
  tx: Transaction,
  { userId, query, signal }: ExportRequest,
  getUserLabel: UserLabeler,
): Promise<Buffer[]> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  const format = { ...query, distanceUnit: requireFound(user, 'user').distanceUnit };
  const cellFactory = createCellFactory(format);
  const { headersByKey, batches } = query.groupId
    ? await openGroupFile(tx, { userId, groupId: query.groupId }, cellFactory)
    : openPersonalFile(tx, { userId, otherUserId: query.userId, cellFactory, getUserLabel });

  const encodedBatches = [];
  for await (const rows of batches) {
    signal.throwIfAborted();
    encodedBatches.push(encodeRows(rows, headersByKey, format));
  }
  const lines = encodedBatches
    .flat()
    .sort((a, b) => a.epochMs - b.epochMs)
    .map(({ line }) => line);
  return splitIntoBatches([encodeHeader(headersByKey, format), ...lines], LINES_PER_CHUNK).map(
    (chunk) => Buffer.from(chunk.join('')),
  );
}

/** Reads one snapshot, so that the rows add up to a balance that existed. */
async function buildCsv(db: Database, request: ExportRequest): Promise<Readable> {
  request.signal.throwIfAborted();
  const getUserLabel = createUserLabeler(await listContacts(db, request.userId));
  const chunks = await runInTransaction(db, (tx) => listChunks(tx, request, getUserLabel), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  return Readable.from(chunks);
}

/**
 * Calls `sendCsv` with the entries of a group, of a pair or of the user, oldest first. A download
 * holds its file in memory, and no database connection. A user runs one export at a time, and so
 * cannot occupy every slot.
 */
export async function runExport(
  db: Database,
  request: ExportRequest,
  sendCsv: (csv: Readable) => Promise<void>,
): Promise<void> {
  const { userId, query } = request;
  if (query.userId) await getCounterparty(db, userId, query.userId);
  const buildAndSend = async () => sendCsv(await limitSnapshots(buildCsv, db, request));
  await userQueue.runExclusively([userId], () => limitOpenFiles(buildAndSend));
}
