import type { ChangedResource } from '@pitsplit/shared';
import { eq, sql } from 'drizzle-orm';
import {
  defineQuery,
  getOnlyRow,
  memoize,
  runInTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../db/client';
import { changeSequence, users } from '../db/schema';
import { ApiError } from '../errors';
import type { UserKind } from '../schemas/common';
import { publishToUsers } from './events/publish';
import { isRefusal, recordOutcome, type KeyedRequest } from './idempotency';
import { UserQueue } from './user-queue';

export interface Writer extends KeyedRequest {
  /** The `resource` of the event that the writer's own sockets get. Defaults to `ledger`. */
  resource?: ChangedResource;
}

export interface LockedUser {
  id: string;
  kind: UserKind;
  displayName: string | null;
  guestOwnerId: string | null;
  guestGroupId: string | null;
  guestRemovedAt: Date | null;
  claimantId: string | null;
}

export interface Write {
  tx: Transaction;
  userId: string;
  /** The writer and those of the other users who exist, as read under their locks. */
  lockedUsers: Map<string, LockedUser>;
  /** The idempotency key was applied before, so the write must change nothing. */
  isReplay: boolean;
  /** The same value on every call. For each locked user, these values are in commit order. */
  getChangeSequence: () => Promise<number>;
  /** Suppresses the event of a write that changes nothing, such as a create repeated by id. */
  markUnchanged: () => void;
}

/** A function is a read without side effects. It runs before the locks, and again under them. */
type OtherUserIds = string[] | ((db: Queryable) => Promise<string[]>);

type ApplyWrite<Result> = (write: Write) => Promise<Result>;

const getUserQueue = memoize<Database, UserQueue>(() => new UserQueue());

const selectUsersForUpdate = defineQuery((db) =>
  db
    .select({
      id: users.id,
      kind: users.kind,
      displayName: users.displayName,
      guestOwnerId: users.guestOwnerId,
      guestGroupId: users.guestGroupId,
      guestRemovedAt: users.guestRemovedAt,
      claimantId: users.claimantId,
    })
    .from(users)
    .where(eq(users.id, sql`any(${sql.placeholder('userIds')})`))
    .orderBy(users.id)
    .for('no key update')
    .prepare('select_users_for_update'),
);

const selectNextChangeSequence = defineQuery((db) =>
  db
    .select({ value: sql`value`.mapWith(Number) })
    .from(sql`nextval(${changeSequence.seqName}) as value`)
    .prepare('select_next_change_sequence'),
);

async function lockUsers(tx: Transaction, writerId: string, userIds: string[]) {
  const rows = await selectUsersForUpdate(tx).execute({ userIds });
  const lockedUsers = new Map(rows.map((user) => [user.id, user]));
  if (lockedUsers.get(writerId)?.kind !== 'account') {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return lockedUsers;
}

/** Maps each locked guest that has been claimed to its claimant, who is locked too. */
export function getClaimantIds({ lockedUsers }: Pick<Write, 'lockedUsers'>): Map<string, string> {
  return new Map(
    [...lockedUsers.values()].flatMap(({ id, claimantId }) =>
      claimantId ? [[id, claimantId]] : [],
    ),
  );
}

async function applyAndPublish<Result>(
  tx: Transaction,
  writer: Writer,
  lockedUsers: Map<string, LockedUser>,
  apply: ApplyWrite<Result>,
): Promise<Result> {
  const { isReplay } = await recordOutcome(tx, writer);
  const { userId, idempotencyKey, resource } = writer;
  let hasChanges = !isReplay;
  let sequence: number | undefined;
  const result = await apply({
    tx,
    userId,
    lockedUsers,
    isReplay,
    getChangeSequence: async () =>
      (sequence ??= getOnlyRow(await selectNextChangeSequence(tx).execute()).value),
    markUnchanged: () => (hasChanges = false),
  });
  if (hasChanges) {
    const recipientIds = [...lockedUsers.keys()];
    await publishToUsers(tx, 'ledger.changed', recipientIds, { userId, idempotencyKey, resource });
  }
  return result;
}

async function commitWrite<Result>(
  db: Database,
  writer: Writer,
  otherUserIds: OtherUserIds,
  apply: ApplyWrite<Result>,
): Promise<Result> {
  const listUserIds = async (source: Queryable) => [
    writer.userId,
    ...(Array.isArray(otherUserIds) ? otherUserIds : await otherUserIds(source)),
  ];
  let claimantIds: string[] = [];
  for (;;) {
    const userIds = [...(await listUserIds(db)), ...claimantIds];
    const attemptWrite = async (tx: Transaction) => {
      const lockedUsers = await lockUsers(tx, writer.userId, userIds);
      claimantIds = [...getClaimantIds({ lockedUsers }).values()];
      const requiredIds = [...(await listUserIds(tx)), ...claimantIds];
      // A claim or a concurrent write added a user. Locking them now would break the id order.
      if (requiredIds.some((id) => !userIds.includes(id))) return undefined;
      return { result: await applyAndPublish(tx, writer, lockedUsers, apply) };
    };
    const outcome = await getUserQueue(db).runExclusively(userIds, () =>
      runInTransaction(db, attemptWrite),
    );
    if (outcome) return outcome.result;
  }
}

/** A replay is refused only when the writer can no longer read the result of the applied write. */
function rethrowReplayError(error: unknown): never {
  if (!isRefusal(error)) throw error;
  throw new ApiError('already_applied', 'The write with this Idempotency-Key has been applied');
}

/**
 * Runs `apply` in a transaction that affects the writer, `otherUserIds` and the claimants of any
 * guests among them, and publishes `ledger.changed` to them on commit.
 *
 * A row that belongs to a user, or to a pair, changes only while those users are locked. All the
 * locks are taken here, in id order, so writes cannot deadlock on the rows that they then touch.
 */
export async function runWrite<Result>(
  db: Database,
  writer: Writer,
  otherUserIds: OtherUserIds,
  apply: ApplyWrite<Result>,
): Promise<Result> {
  try {
    return await commitWrite(db, writer, otherUserIds, apply);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The refusal is stored before it is sent. If a copy was applied first, this is its replay.
    const { isReplay } = await recordOutcome(db, writer, error);
    if (!isReplay) throw error;
    return commitWrite(db, writer, otherUserIds, apply).catch(rethrowReplayError);
  }
}

export function assertWriterHasName({ userId, lockedUsers }: Write): void {
  if (!lockedUsers.get(userId)?.displayName) {
    throw new ApiError('name_required', 'Set displayName with PATCH /me first');
  }
}
