import { readFileSync } from 'node:fs';
import { sumNumbers } from '@pitsplit/shared';
import { queryRows } from '../support/database';

// The expected rows of a user's months, from plain lists of active trips and expenses, using no
// server code. Every group counts in USD.

const toMillimetres = (km) => BigInt(Math.round(km * 1e6));

function getCategoryKey(entry, userId, counted) {
  if (entry.groupId) return `group ${entry.groupId}`;
  if (entry.routeId && entry.creatorId === userId) return `route ${entry.routeId}`;
  const companionIds = counted.map((row) => row.userId).filter((id) => id !== userId);
  return `companions ${companionIds.sort()}`;
}

function getSoloCents(trip, { riddenKm, isOneWay }) {
  const ownDistance = toMillimetres(riddenKm ?? (isOneWay ? trip.oneWayKm : trip.totalKm));
  const totalCents = BigInt(trip.convertedTotalCents ?? trip.totalCost);
  return Math.round(Number((totalCents * ownDistance * 10n) / toMillimetres(trip.totalKm)) / 10);
}

/** Rows of `[tripCount, expenseCount, shareCents]` by month, currency and category, and the savings. */
export function recomputeMonths({ trips, expenses = [] }, userId) {
  const [categories, savedCents] = [{}, {}];
  for (const entry of [...trips, ...expenses]) {
    const hasDeclined = (row) => entry.declinedUserIds.includes(row.userId);
    const counted = entry.participants.filter((row) => !hasDeclined(row));
    const shareCents = sumNumbers(
      entry.participants
        .filter((row) => (hasDeclined(row) ? entry.creatorId : row.userId) === userId)
        .map((row) => row.convertedShareCents ?? row.shareCents),
    );
    const ownRow = entry.tripAt && counted.find((row) => row.userId === userId);
    if (!ownRow && shareCents === 0) continue;

    const month = (entry.tripAt ?? entry.spentAt).slice(0, 7);
    const amountKey = `${month} ${entry.groupId ? 'USD' : entry.currency}`;
    const row = (categories[`${amountKey} ${getCategoryKey(entry, userId, counted)}`] ??= [
      0, 0, 0,
    ]);
    row[0] += ownRow ? 1 : 0;
    row[1] += entry.spentAt ? 1 : 0;
    row[2] += shareCents;
    savedCents[amountKey] ??= 0;
    if (ownRow) savedCents[amountKey] += getSoloCents(entry, ownRow) - shareCents;
  }
  return { categories, savedCents };
}

/** The stored rows in the shape of `recomputeMonths`. A reply has only the largest categories. */
export async function readStoredMonths(app, userId) {
  const categoryRows = await queryRows(
    app,
    `select concat_ws(' ', month, currency, type, array_to_string(subject_ids, ',')) as key,
       array[trip_count, expense_count, spend_cents::integer] as value
     from month_categories
     where user_id = $1 and (trip_count, expense_count, spend_cents) <> (0, 0, 0)`,
    [userId],
  );
  const totalRows = await queryRows(
    app,
    `select concat_ws(' ', period, currency) as key, saved_cents::integer as value from user_totals
     where user_id = $1 and period <> 'all' and (trip_count, spend_cents, saved_cents) <> (0, 0, 0)`,
    [userId],
  );
  const toObject = (rows) => Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  return { categories: toObject(categoryRows), savedCents: toObject(totalRows) };
}

/** Replaces the stored categories and savings with those that their migration computes. */
export async function rerunMonthBackfill(app) {
  const url = new URL('../../migrations/0016_month_categories.sql', import.meta.url);
  const backfillSql = readFileSync(url, 'utf8').split('--> statement-breakpoint').at(-1);
  await queryRows(app, 'delete from month_categories');
  await queryRows(app, 'update user_totals set saved_cents = 0');
  await queryRows(app, backfillSql);
}
