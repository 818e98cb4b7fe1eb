import type { Readable } from 'node:stream';
import type { Cursor } from '@pitsplit/shared';
import { and, ne, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { settlements, users } from '../../db/schema';
import { listTripKeys } from '../trips/history';
import { getTrips } from '../trips/read';
import { getCounterparty } from './activity';
import { streamCsv, buildSettlementRows, buildTripRows, type CsvRow } from './csv';
import { matchParty, toSettlement } from './settlements';

const TRIP_BATCH_SIZE = 200;

async function listTripRows(
  tx: Transaction,
  userId: string,
  otherUserId?: string,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let cursor: Cursor | undefined;
  do {
    const keys = await listTripKeys(tx, userId, {
      userId: otherUserId,
      cursor,
      limit: TRIP_BATCH_SIZE,
    });
    const tripIds = keys.map(({ id }) => id);
    for (const trip of await getTrips(tx, userId, tripIds))
      rows.push(...buildTripRows(trip, userId));
    cursor = keys.at(-1);
  } while (cursor);
  return rows;
}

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

/** The user's trips and settlements with `otherUserId`, or with everyone, oldest first. */
export async function exportLedger(
  db: Database,
  userId: string,
  otherUserId?: string,
): Promise<Readable> {
  if (otherUserId) await getCounterparty(db, userId, otherUserId);
  // One snapshot, so that the rows add up to a balance that existed.
  const rows = await runInTransaction(
    db,
    async (tx) => [
      ...(await listTripRows(tx, userId, otherUserId)),
      ...(await listSettlementRows(tx, userId)),
    ],
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return streamCsv(
    rows
      .filter((row) => !otherUserId || row.otherUserId === otherUserId)
      .sort((a, b) => Date.parse(a.date) - Date.parse(b.date)),
  );
}
