import {
  sumBalanceChanges,
  type BalanceChange,
  type CurrencyCode,
  type EntryAction,
  type NotificationType,
  type Payment,
} from '@pitsplit/shared';
import { eq, not, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/client';
import { notifications } from '../../db/schema';
import { matchBlock } from '../blocks/queries';
import type { EntryWriteAction } from '../ledger/events';
import type { Write } from '../writes';
import { selectLastNotificationId } from './read-position';

interface NewNotification {
  userId: string;
  type: NotificationType;
  subjectId: string;
  groupId: string | null;
  changes: BalanceChange[];
}

const insertNotifications = defineQuery((db) => {
  const actorId = sql`${sql.placeholder('actorId')}::uuid`;
  const recipientId = sql`item."userId"`;
  const lastId = selectLastNotificationId(db, recipientId);
  return db
    .insert(notifications)
    .select(
      sql`select ${recipientId}, ${lastId} + 1, item.type, ${actorId},
          item."subjectId", item."groupId", item.changes, clock_timestamp()
        from jsonb_to_recordset(${sql.placeholder('items')}::jsonb)
          as item("userId" uuid, type text, "subjectId" uuid, "groupId" uuid, changes jsonb)
        where ${not(matchBlock(db, recipientId, actorId))}`,
    )
    .prepare('insert_notifications');
});

/**
 * Stores one item for each locked account, except the writer and those who blocked the writer.
 * The lock makes each recipient's ids consecutive.
 */
async function saveNotifications(write: Write, candidates: NewNotification[]): Promise<void> {
  const { tx, userId: actorId, lockedUsers } = write;
  const itemsByUser = new Map(candidates.map((item) => [item.userId, item]));
  const items = [...itemsByUser.values()].filter(
    ({ userId }) => userId !== actorId && lockedUsers.get(userId)?.kind === 'account',
  );
  if (items.length === 0) return;
  await insertNotifications(tx).execute({ actorId, items: JSON.stringify(items) });
}

interface UserEvent {
  type: Extract<NotificationType, `${'friend' | 'member' | 'guest'}_${string}`>;
  /** The new friend, the member or the claimed guest. */
  subjectId: string;
  groupId?: string | null;
  recipientIds: Iterable<string>;
}

/** Tells `recipientIds` of an event that changes no balance. */
export function recordNotifications(
  write: Write,
  { type, subjectId, groupId = null, recipientIds }: UserEvent,
): Promise<void> {
  return saveNotifications(
    write,
    [...recipientIds].map((userId) => ({ userId, type, subjectId, groupId, changes: [] })),
  );
}

/** A version of a trip or an expense, in the currency of the balances that it moves. */
export interface EntrySnapshot {
  groupId: string | null;
  currency: CurrencyCode;
  amounts: readonly { userId: string; shareCents: number; paidCents: number }[];
}

interface EntryEvent {
  entryType: 'trip' | 'expense';
  action: EntryWriteAction;
  subjectId: string;
  /** Undefined for a creation. */
  before?: EntrySnapshot;
  /** Undefined for a deletion. */
  after?: EntrySnapshot;
}

function findNet(entry: EntrySnapshot | undefined, userId: string, sign: 1 | -1) {
  const row = entry?.amounts.find((amounts) => amounts.userId === userId);
  if (!entry || !row) return undefined;
  return { currency: entry.currency, netCents: sign * (row.paidCents - row.shareCents) };
}

/** Tells everyone who is or was on a trip or an expense, with the change to their own balance. */
export function recordEntryNotifications(write: Write, event: EntryEvent): Promise<void> {
  const { entryType, subjectId, before, after } = event;
  const rows = [...(before?.amounts ?? []), ...(after?.amounts ?? [])];
  const items = rows.map(({ userId }): NewNotification => {
    const [removed, added] = [findNet(before, userId, -1), findNet(after, userId, 1)];
    let action: EntryAction = event.action;
    if (action === 'edited' && !removed) action = 'user_added';
    if (action === 'edited' && !added) action = 'user_removed';
    return {
      userId,
      type: `${entryType}_${action}`,
      subjectId,
      groupId: (added ? after : before)?.groupId ?? null,
      changes: sumBalanceChanges([removed, added].filter((net) => net !== undefined)),
    };
  });
  return saveNotifications(write, items);
}

/** Tells both parties, and the owner of a party who is a guest. */
export function recordSettlementNotifications(
  write: Write,
  type: 'settlement_recorded' | 'settlement_voided',
  settlement: Payment & { id: string; currency: CurrencyCode; groupId: string | null },
): Promise<void> {
  const { id: subjectId, fromUser, toUser, amountCents, currency, groupId } = settlement;
  const payerCents = type === 'settlement_recorded' ? amountCents : -amountCents;
  const netsByUser = new Map([
    [fromUser, payerCents],
    [toUser, -payerCents],
  ]);
  const ownerIds = [fromUser, toUser].flatMap(
    (id) => write.lockedUsers.get(id)?.guestOwnerId ?? [],
  );
  const items = [fromUser, toUser, ...ownerIds].map((userId) => {
    const changes = sumBalanceChanges([{ currency, netCents: netsByUser.get(userId) ?? 0 }]);
    return { userId, type, subjectId, groupId, changes };
  });
  return saveNotifications(write, items);
}

/** Deletes the items of `userId`. Those that they caused stay, and name RETIRED PLAYER. */
export async function eraseNotifications(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(notifications).where(eq(notifications.userId, userId));
}
