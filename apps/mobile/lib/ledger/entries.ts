import { listExpenseAmounts, listGroupTripAmounts } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import { parseTripAt, toLocalTime } from '@/lib/dates';
import { getItemTime, getItemTimeMs } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { isTripCounted } from '@/lib/trips/balanceEffects';
import { isSettlementCounted } from './settlements';

// What the lists of trips, expenses and settlements share. A day is a YYYY-MM-DD string.

export const DAY_KEY_FORMAT = 'YYYY-MM-DD';
/** The largest UTC offset of any time zone. */
export const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;
const BEFORE_EVERY_DAY = '0000-00-00';
const AFTER_EVERY_DAY = '9999-99-99';

export function getEntryDate(entry: ProjectedGroupEntry): Dayjs {
  const time = getItemTime(entry);
  return entry.type === 'settlement' ? toLocalTime(time) : parseTripAt(time);
}

export function isEntrySynced(entry: ProjectedGroupEntry): boolean {
  if (entry.type === 'trip') return entry.trip.syncState === 'synced';
  return (entry.type === 'expense' ? entry.expense : entry.settlement).syncState === 'synced';
}

export function isEntryCounted(entry: ProjectedGroupEntry): boolean {
  if (entry.type === 'trip') return isTripCounted(entry.trip);
  if (entry.type === 'settlement') return isSettlementCounted(entry.settlement);
  return entry.expense.status === 'active' && !entry.expense.isUnsaved;
}

/** Each user's share and payment, in the group's currency if it has one. A settlement has none. */
export function listEntryAmounts(entry: ProjectedGroupEntry) {
  if (entry.type === 'trip') return listGroupTripAmounts(entry.trip);
  return entry.type === 'expense' ? listExpenseAmounts(entry.expense) : [];
}

/**
 * The entries, newest first, down to the end of the loaded pages. A queued entry says nothing about
 * that boundary: the next page may hold newer ones.
 */
export function listContiguousEntries<Entry extends ProjectedGroupEntry>(
  entries: readonly Entry[],
  isComplete: boolean,
): readonly Entry[] {
  return isComplete ? entries : entries.slice(0, entries.map(isEntrySynced).lastIndexOf(true) + 1);
}

/**
 * The latest day on which an entry that is not loaded can fall. Pages are ordered by instant, and an
 * entry is dated in its own time zone.
 */
export function findLastIncompleteDay(
  entries: readonly ProjectedGroupEntry[],
  isComplete: boolean,
): string {
  if (isComplete) return BEFORE_EVERY_DAY;
  const oldestEntry = listContiguousEntries(entries, false).at(-1);
  if (!oldestEntry) return AFTER_EVERY_DAY;
  const latestClockTime = new Date(getItemTimeMs(oldestEntry) + MAX_UTC_OFFSET_MS);
  return latestClockTime.toISOString().slice(0, DAY_KEY_FORMAT.length);
}

/** `month` is YYYY-MM. */
export function isMonthLoaded(month: string, lastIncompleteDay: string): boolean {
  return `${month}-01` > lastIncompleteDay;
}
