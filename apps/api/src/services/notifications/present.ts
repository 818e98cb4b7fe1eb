import { inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { settlements, type notifications } from '../../db/schema';
import type { KnownUser } from '../../schemas/common';
import type { Notification } from '../../schemas/notifications';
import { loadVisibleExpenses } from '../expenses/select';
import { loadVisibleTrips } from '../trips/select';
import { loadUsersById, toUserSummary } from '../users';

type NotificationRow = typeof notifications.$inferSelect & {
  /** Null unless the reader is an active member of the item's group. */
  groupName: string | null;
};

/** Null for an item of a group that the reader has left, unless it is about the reader. */
function getReadableSubjectId({ userId, subjectId, groupId, groupName }: NotificationRow) {
  return groupId === null || groupName !== null || subjectId === userId ? subjectId : null;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadSettlements(db: Queryable, ids: string[]) {
  if (ids.length === 0) return [];
  const { id, fromUser, toUser, amountCents, currency } = settlements;
  return db
    .select({ id, fromUser, toUser, amountCents, currency })
    .from(settlements)
    .where(inArray(id, ids));
}

/** Adds the current names and titles, as far as `readerId` may read them now. */
export async function presentNotifications(
  db: Queryable,
  readerId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const listSubjectIds = (...prefixes: string[]) =>
    rows
      .filter(({ type }) => prefixes.some((prefix) => type.startsWith(prefix)))
      .flatMap((row) => getReadableSubjectId(row) ?? []);

  const tripsById = indexById(await loadVisibleTrips(db, readerId, listSubjectIds('trip_')));
  const expensesById = indexById(
    await loadVisibleExpenses(db, readerId, listSubjectIds('expense_')),
  );
  const settlementRows = await loadSettlements(db, listSubjectIds('settlement_'));
  const settlementsById = indexById(settlementRows);
  const usersById = await loadUsersById(db, [
    ...rows.map(({ actorId }) => actorId),
    ...settlementRows.flatMap(({ fromUser, toUser }) => [fromUser, toUser]),
    ...listSubjectIds('friend_', 'member_', 'guest_'),
  ]);

  function getUser(id: string): KnownUser {
    const user = usersById.get(id);
    if (!user) throw new Error(`User ${id} is missing from users`);
    return { ...toUserSummary({ ...user, id }), kind: user.kind };
  }

  return rows.map((row) => {
    const { id, type, changes, groupId, groupName } = row;
    const subjectId = getReadableSubjectId(row);
    const trip = tripsById.get(subjectId);
    const expense = expensesById.get(subjectId);
    const settlement = settlementsById.get(subjectId);
    return {
      id,
      type,
      createdAt: row.createdAt.toISOString(),
      actor: getUser(row.actorId),
      changes,
      group: groupId !== null && groupName !== null ? { id: groupId, name: groupName } : null,
      trip: trip
        ? { id: trip.id, creatorId: trip.version.creatorId, tripAt: trip.version.tripAt }
        : null,
      expense: expense
        ? {
            id: expense.id,
            creatorId: expense.creatorId,
            kind: expense.kind,
            title: expense.title,
            spentAt: expense.spentAt,
          }
        : null,
      settlement: settlement
        ? {
            ...settlement,
            fromUser: getUser(settlement.fromUser),
            toUser: getUser(settlement.toUser),
          }
        : null,
      user: subjectId !== null && usersById.has(subjectId) ? getUser(subjectId) : null,
    };
  });
}
