import { Readable } from 'node:stream';
import type { Cursor } from '@pitsplit/shared/server';
import { and, eq, ne, or } from 'drizzle-orm';
import pLimit from 'p-limit';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { settlements, users } from '../../db/schema';
import { EXPORT_LIMITS } from '../../limits';
import { loadTripPage } from '../trips/pages';
import { toTrip } from '../trips/select';
import { UserQueue } from '../user-queue';
import { getCounterparty } from './activity';
import { buildSettlementRows, buildTripRows, CSV_HEADER, encodeRows, type CsvRow } from './csv';
import { matchAnyPair } from '../pairs';
import { toSettlement } from './settlements';

const TRIP_BATCH_SIZE = 50;

const userQueue = new UserQueue();
const limitOpenFiles = pLimit(EXPORT_LIMITS.openFiles);
const limitSnapshots = pLimit(EXPORT_LIMITS.snapshots);

interface ExportRequest {
  userId: string;
  otherUserId?: string;
  /** Cancels the export while it is queued, and between batches. */
  signal: AbortSignal;
}

const compareDates = (a: CsvRow, b: CsvRow) => a.epochMs - b.epochMs;

async function listSettlementRows(tx: Transaction, userId: string): Promise<CsvRow[]> {
  const isParty = or(eq(users.id, settlements.userA), eq(users.id, settlements.userB));
  const joined = await tx
    .select({ settlement: settlements, otherUserName: users.displayName })
    .from(settlements)
    .innerJoin(users, and(isParty, ne(users.id, userId)))
    .where(matchAnyPair(settlements, userId));
  return joined.flatMap(({ settlement, otherUserName }) =>
    buildSettlementRows(toSettlement(settlement), userId, otherUserName ?? ''),
  );
}

/** Reads newest first, and encodes each batch at once, so that only the file's bytes are kept. */
async function listChunks(
  tx: Transaction,
  { userId, otherUserId, signal }: ExportRequest,
): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  const settlementRows = (await listSettlementRows(tx, userId)).sort(compareDates);
  let cursor: Cursor | undefined;
  do {
    signal.throwIfAborted();
    const trips = await loadTripPage(tx, userId, {
      userId: otherUserId,
      cursor,
      limit: TRIP_BATCH_SIZE,
    });
    cursor = trips.at(-1);

    const batchStartMs = cursor?.instant.getTime() ?? -Infinity;
    const olderCount = settlementRows.findLastIndex(({ epochMs }) => epochMs < batchStartMs) + 1;
    const rows = [
      ...trips.flatMap((trip) => buildTripRows(toTrip(trip), userId)),
      ...settlementRows.splice(olderCount),
    ];
    chunks.unshift(
      encodeRows(
        rows.filter((row) => !otherUserId || row.otherUserId === otherUserId).sort(compareDates),
      ),
    );
  } while (cursor);
  return chunks;
}

/** Reads one snapshot, so that the rows add up to a balance that existed. */
async function buildCsv(db: Database, request: ExportRequest): Promise<Readable> {
  request.signal.throwIfAborted();
  const chunks = await runInTransaction(db, (tx) => listChunks(tx, request), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  return Readable.from([CSV_HEADER, ...chunks]);
}

/**
 * Calls `sendCsv` with the user's trips and settlements with `otherUserId`, or with everyone,
 * oldest first. A download holds its file in memory, and no database connection. A user runs one
 * export at a time, and so cannot occupy every slot.
 */
export async function runExport(
  db: Database,
  request: ExportRequest,
  sendCsv: (csv: Readable) => Promise<void>,
): Promise<void> {
  const { userId, otherUserId } = request;
  if (otherUserId) await getCounterparty(db, userId, otherUserId);
  const buildAndSend = async () => sendCsv(await limitSnapshots(buildCsv, db, request));
  await userQueue.runExclusively([userId], () => limitOpenFiles(buildAndSend));
}
