import { sumNumbers } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import {
  DAY_KEY_FORMAT,
  findLastIncompleteDay,
  getEntryDate,
  isEntryCounted,
  listEntryAmounts,
} from '@/lib/ledger/entries';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';

export interface TimelineDay {
  key: string;
  date: Dayjs;
  entries: ProjectedGroupEntry[];
  /** In the group's currency. Null while a page that is not loaded may hold more of the day. */
  totals: { distanceKm: number; costCents: number } | null;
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

  const lastIncompleteDay = findLastIncompleteDay(entries, isComplete);
  return [...daysByKey.values()]
    .sort((a, b) => (a.key < b.key ? 1 : -1))
    .map((day) => ({
      ...day,
      totals: day.key > lastIncompleteDay ? sumEntries(day.entries) : null,
    }));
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
