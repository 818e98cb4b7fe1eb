import { Readable } from 'node:stream';
import type { Cursor } from '@pitsplit/shared/server';
import { and, ne, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { settlements, users } from '../../db/schema';
import { loadTripPage } from '../trips/pages';
import { toTrip } from '../trips/select';
import { getCounterparty } from './activity';
import { buildSettlementRows, buildTripRows, CSV_HEADER, encodeRows, type CsvRow } from './csv';
import { matchParty, toSettlement } from './settlements';

const TRIP_BATCH_SIZE = 50;

/** An export holds a connection for seconds, so further ones wait and leave the pool to others. */
const limitConcurrency = pLimit(2);

const compareDates = (a: CsvRow, b: CsvRow) => a.epochMs - b.epochMs;

async function listSettlementRows(tx: Transaction, userId: string): Promise<CsvRow[]> {
  const joined = await tx
    .select({ settlement: settlements, otherUserName: users.displayName })
    .from(settlements)
    .innerJoin(users, and(sql`${users.id} in (user_a, user_b)`, ne(users.id, userId)))
    .where(matchParty(userId));
  return joined.flatMap(({ settlement, otherUserName }) =>
    buildSettlementRows(toSettlement(settlement), userId, otherUserName ?? ''),
  );
}

/** Reads newest first, and encodes each batch at once, so that only the file's bytes are kept. */
async function listChunks(
  tx: Transaction,
  userId: string,
  otherUserId?: string,
): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  const settlementRows = (await listSettlementRows(tx, userId)).sort(compareDates);
  let cursor: Cursor | undefined;
  do {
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

/** The user's trips and settlements with `otherUserId`, or with everyone, oldest first. */
export async function exportLedger(
  db: Database,
  userId: string,
  otherUserId?: string,
): Promise<Readable> {
  if (otherUserId) await getCounterparty(db, userId, otherUserId);
  // One snapshot, so that the rows add up to a balance that existed. It ends before the download.
  const chunks = await limitConcurrency(() =>
    runInTransaction(db, (tx) => listChunks(tx, userId, otherUserId), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }),
  );
  return Readable.from([CSV_HEADER, ...chunks]);
}
