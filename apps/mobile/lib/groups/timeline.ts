import { listExpenseAmounts, listGroupTripAmounts, sumNumbers } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import { parseTripAt, toLocalTime } from '@/lib/dates';
import { isSettlementCounted } from '@/lib/ledger/settlements';
import { getItemRecord, getItemTime, getItemTimeMs } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { isTripCounted } from '@/lib/trips/balanceEffects';

/** The largest UTC offset of any time zone. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;
const DAY_KEY_FORMAT = 'YYYY-MM-DD';

export interface TimelineDay {
  key: string;
  date: Dayjs;
  entries: ProjectedGroupEntry[];
  /** In the group's currency. Null while a page that is not loaded may hold more of the day. */
  totals: { distanceKm: number; costCents: number } | null;
}

function getEntryDate(entry: ProjectedGroupEntry): Dayjs {
  const time = getItemTime(entry);
  return entry.type === 'settlement' ? toLocalTime(time) : parseTripAt(time);
}

function isEntrySynced(entry: ProjectedGroupEntry): boolean {
  if (entry.type === 'trip') return entry.trip.syncState === 'synced';
  return (entry.type === 'expense' ? entry.expense : entry.settlement).syncState === 'synced';
}

function isEntryCounted(entry: ProjectedGroupEntry): boolean {
  if (entry.type === 'trip') return isTripCounted(entry.trip);
  if (entry.type === 'settlement') return isSettlementCounted(entry.settlement);
  return entry.expense.status === 'active' && !entry.expense.isUnsaved;
}

/** Each member's share and payment in the group's currency. A settlement has none. */
function listEntryAmounts(entry: ProjectedGroupEntry) {
  if (entry.type === 'trip') return listGroupTripAmounts(entry.trip);
  return entry.type === 'expense' ? listExpenseAmounts(entry.expense) : [];
}

/** How `entry` moves the net of `userId`, or null if it is not counted or has no amount of theirs. */
export function getMemberEffect(entry: ProjectedGroupEntry, userId: string) {
  if (!isEntryCounted(entry)) return null;
  if (entry.type === 'settlement') {
    const { fromUser, toUser, amountCents } = entry.settlement;
    if (fromUser !== userId && toUser !== userId) return null;
    return {
      paidCents: 0,
      shareCents: 0,
      netCents: fromUser === userId ? amountCents : -amountCents,
    };
  }
  const amounts = listEntryAmounts(entry).find((item) => item.userId === userId);
  if (!amounts || (amounts.paidCents === 0 && amounts.shareCents === 0)) return null;
  const { paidCents, shareCents } = amounts;
  return { paidCents, shareCents, netCents: paidCents - shareCents };
}

function sumEntries(entries: readonly ProjectedGroupEntry[]) {
  const countedEntries = entries.filter(isEntryCounted);
  return {
    distanceKm: sumNumbers(
      countedEntries.map((entry) => (entry.type === 'trip' ? entry.trip.totalKm : 0)),
    ),
    costCents: sumNumbers(countedEntries.flatMap(listEntryAmounts).map((item) => item.shareCents)),
  };
}

/**
 * The latest day on which an entry of the next page can fall. Pages are ordered by instant, and an
 * entry is dated in its own time zone. A queued entry says nothing about the page boundary.
 */
function getLastIncompleteDayKey(entries: readonly ProjectedGroupEntry[]): string | undefined {
  const oldestEntry = entries.filter(isEntrySynced).at(-1);
  if (!oldestEntry) return undefined;
  const latestClockTime = new Date(getItemTimeMs(oldestEntry) + MAX_UTC_OFFSET_MS);
  return latestClockTime.toISOString().slice(0, DAY_KEY_FORMAT.length);
}

/** One item per day, newest first. `entries` are newest first, and `isComplete` if none is missing. */
export function groupEntriesByDay(
  entries: readonly ProjectedGroupEntry[],
  isComplete: boolean,
): TimelineDay[] {
  const daysByKey = new Map<string, Omit<TimelineDay, 'totals'>>();
  for (const entry of entries) {
    const date = getEntryDate(entry);
    const key = date.format(DAY_KEY_FORMAT);
    const day = daysByKey.get(key) ?? { key, date, entries: [] };
    day.entries.push(entry);
    daysByKey.set(key, day);
  }

  const lastIncompleteKey = getLastIncompleteDayKey(entries);
  const isDayComplete = (key: string) =>
    isComplete || (lastIncompleteKey !== undefined && key > lastIncompleteKey);
  return [...daysByKey.values()]
    .sort((a, b) => (a.key < b.key ? 1 : -1))
    .map((day) => ({ ...day, totals: isDayComplete(day.key) ? sumEntries(day.entries) : null }));
}

/** The newest counted trip for each distinct value of `getKey`, newest first. */
export function listLatestTrips(
  entries: readonly ProjectedGroupEntry[],
  getKey: (trip: TimelineTrip) => string,
): TimelineTrip[] {
  const tripsByKey = new Map<string, TimelineTrip>();
  for (const entry of entries) {
    if (entry.type !== 'trip' || !isEntryCounted(entry)) continue;
    const key = getKey(entry.trip);
    if (!tripsByKey.has(key)) tripsByKey.set(key, entry.trip);
  }
  return [...tripsByKey.values()];
}

export type TimelineTrip = Extract<ProjectedGroupEntry, { type: 'trip' }>['trip'];

export type TimelineRow =
  | { type: 'day'; key: string; day: TimelineDay }
  | { type: 'entry'; key: string; entry: ProjectedGroupEntry; isFirst: boolean; isLast: boolean };

/** Flattens `days` into a heading row and one row per entry. */
export function listTimelineRows(days: readonly TimelineDay[]): TimelineRow[] {
  return days.flatMap((day): TimelineRow[] => [
    { type: 'day', key: day.key, day },
    ...day.entries.map((entry, index) => ({
      type: 'entry' as const,
      key: getItemRecord(entry).id,
      entry,
      isFirst: index === 0,
      isLast: index === day.entries.length - 1,
    })),
  ]);
}
