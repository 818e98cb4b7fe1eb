import { listExpenseParticipantIds } from '@pitsplit/shared';
import type { RecordSet } from './documents';
import type { GroupEntry, StoredExpense, StoredSettlement, StoredTrip } from './records';

export function toTripItem<Trip extends StoredTrip>(trip: Trip) {
  return { type: 'trip' as const, trip };
}

export function toItems<
  Trip extends StoredTrip,
  Expense extends StoredExpense,
  Settlement extends StoredSettlement,
>(records: { trips: Trip[]; expenses: Expense[]; settlements: Settlement[] }) {
  return [
    ...records.settlements.map((settlement) => ({ type: 'settlement' as const, settlement })),
    ...records.expenses.map((expense) => ({ type: 'expense' as const, expense })),
    ...records.trips.map(toTripItem),
  ];
}

export function toRecordSet(items: readonly GroupEntry[]): RecordSet {
  return {
    trips: items.flatMap((item) => (item.type === 'trip' ? item.trip : [])),
    expenses: items.flatMap((item) => (item.type === 'expense' ? item.expense : [])),
    settlements: items.flatMap((item) => (item.type === 'settlement' ? item.settlement : [])),
  };
}

export function getItemRecord(item: GroupEntry): StoredTrip | StoredExpense | StoredSettlement {
  if (item.type === 'trip') return item.trip;
  return item.type === 'expense' ? item.expense : item.settlement;
}

/** The time under which the item is listed, in ISO 8601. */
export function getItemTime(item: GroupEntry): string {
  if (item.type === 'trip') return item.trip.tripAt;
  return item.type === 'expense' ? item.expense.spentAt : item.settlement.paidAt;
}

export function getItemTimeMs(item: GroupEntry): number {
  return Date.parse(getItemTime(item));
}

export function sortNewestFirst<Item extends GroupEntry>(items: Item[]): Item[] {
  return [...items].sort((a, b) => getItemTimeMs(b) - getItemTimeMs(a));
}

export function hasParticipant(trip: StoredTrip, userId: string): boolean {
  return trip.participants.some((participant) => participant.userId === userId);
}

/** Whether the user is on the trip, paid or shares the expense, or sent or received the settlement. */
export function isItemOfUser(item: GroupEntry, userId: string): boolean {
  if (item.type === 'trip') return hasParticipant(item.trip, userId);
  if (item.type === 'expense') return listExpenseParticipantIds(item.expense).includes(userId);
  return [item.settlement.fromUser, item.settlement.toUser].includes(userId);
}

/** Whose activity a list holds. An own guest's also has their payments with third parties. */
export interface ActivityScope {
  viewerId: string;
  userId: string;
  isOwnGuest: boolean;
}

export function isActivityItem(item: GroupEntry, scope: ActivityScope): boolean {
  if (item.type === 'expense' || getItemRecord(item).groupId !== null) return false;
  const isViewerRequired = item.type === 'settlement' && !scope.isOwnGuest;
  return (
    isItemOfUser(item, scope.userId) && (!isViewerRequired || isItemOfUser(item, scope.viewerId))
  );
}
