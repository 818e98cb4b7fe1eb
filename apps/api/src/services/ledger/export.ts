import { and, ne, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { settlements, users } from '../../db/schema';
import type { Cursor } from '../../schemas/pagination';
import { listTripKeys } from '../trips/history';
import { getTrips } from '../trips/read';
import { getCounterparty } from './activity';
import { CSV_HEADER, formatSettlementLines, formatTripLines, type CsvLine } from './csv';
import { matchParty, toSettlement } from './settlements';

const TRIP_BATCH_SIZE = 200;

async function listTripLines(
  tx: Transaction,
  userId: string,
  otherUserId?: string,
): Promise<CsvLine[]> {
  const lines: CsvLine[] = [];
  let cursor: Cursor | undefined;
  do {
    const keys = await listTripKeys(tx, userId, {
      userId: otherUserId,
      cursor,
      limit: TRIP_BATCH_SIZE,
    });
    const tripIds = keys.map(({ id }) => id);
    for (const trip of await getTrips(tx, userId, tripIds))
      lines.push(...formatTripLines(trip, userId));
    cursor = keys.at(-1);
  } while (cursor);
  return lines;
}

async function listSettlementLines(tx: Transaction, userId: string): Promise<CsvLine[]> {
  const rows = await tx
    .select({ settlement: settlements, otherUserName: users.displayName })
    .from(settlements)
    .innerJoin(users, and(sql`${users.id} in (user_a, user_b)`, ne(users.id, userId)))
    .where(matchParty(userId));
  return rows.flatMap(({ settlement, otherUserName }) =>
    formatSettlementLines(toSettlement(settlement), userId, otherUserName ?? ''),
  );
}

/** The user's trips and settlements with `otherUserId`, or with everyone, oldest first. */
export async function exportLedger(
  db: Database,
  userId: string,
  otherUserId?: string,
): Promise<string> {
  if (otherUserId) await getCounterparty(db, userId, otherUserId);
  // One snapshot, so that the lines add up to a balance that existed.
  const lines = await runInTransaction(
    db,
    async (tx) => [
      ...(await listTripLines(tx, userId, otherUserId)),
      ...(await listSettlementLines(tx, userId)),
    ],
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const texts = lines
    .filter((line) => !otherUserId || line.otherUserId === otherUserId)
    .sort((a, b) => a.epochMs - b.epochMs)
    .map(({ text }) => text);
  return CSV_HEADER + texts.join('');
}
