import {
  defineStatement,
  runInTransaction,
  waitForPipeline,
  type Database,
  type Transaction,
} from '../db/client';
import { ApiError } from '../errors';
import type { UserKind } from '../schemas/common';
import { publishToUsers } from './events/publish';

export interface Writer {
  userId: string;
  idempotencyKey?: string;
}

export interface LockedUser {
  id: string;
  kind: UserKind;
  displayName: string | null;
  guestOwnerId: string | null;
  guestRemovedAt: Date | null;
}

export interface Write {
  tx: Transaction;
  userId: string;
  /** The writer and those of the other users who exist, as they are now that they are locked. */
  lockedUsers: Map<string, LockedUser>;
  /** The idempotency key was recorded before, so the write must change nothing. */
  isReplay: boolean;
}

const insertIdempotencyKey = defineStatement<[userId: string, key: string]>(
  'insert_idempotency_key',
  'insert into idempotency_keys (user_id, key) values ($1, $2) on conflict do nothing returning key',
);

const lockUsers = defineStatement<[userIds: string[]], LockedUser>(
  'lock_users',
  `select id, kind, display_name as "displayName", guest_owner_id as "guestOwnerId",
     guest_removed_at as "guestRemovedAt"
   from users where id = any($1) order by id for no key update`,
);

async function recordIdempotencyKey(tx: Transaction, { userId, idempotencyKey }: Writer) {
  if (idempotencyKey === undefined) return { isReplay: false };
  const insertedRows = await insertIdempotencyKey(tx, userId, idempotencyKey);
  return { isReplay: insertedRows.length === 0 };
}

/**
 * Starts a write that affects the writer and `otherUserIds`, and tells them of it on commit.
 *
 * A row that belongs to a user, or to a pair, changes only while those users are locked. All the
 * locks are taken here, in id order, so writes cannot deadlock on the rows that they then touch.
 */
export async function beginWrite(
  tx: Transaction,
  writer: Writer,
  otherUserIds: string[],
): Promise<Write> {
  const userIds = [...new Set([writer.userId, ...otherUserIds])];
  const [{ isReplay }, , rows] = await waitForPipeline([
    recordIdempotencyKey(tx, writer),
    // PostgreSQL holds notifications until commit, so this need not prolong the locks.
    publishToUsers(tx, 'ledger.changed', userIds),
    lockUsers(tx, userIds),
  ]);
  const lockedUsers = new Map(rows.map((user) => [user.id, user]));
  if (lockedUsers.get(writer.userId)?.kind !== 'account') {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return { tx, userId: writer.userId, lockedUsers, isReplay };
}

/** Runs `apply` in a transaction that starts with `beginWrite`. */
export function runWrite<Result>(
  db: Database,
  writer: Writer,
  otherUserIds: string[],
  apply: (write: Write) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(db, async (tx) => apply(await beginWrite(tx, writer, otherUserIds)));
}

export function assertWriterHasName({ userId, lockedUsers }: Write): void {
  if (!lockedUsers.get(userId)?.displayName) {
    throw new ApiError('name_required', 'Set displayName with PATCH /me first');
  }
}
