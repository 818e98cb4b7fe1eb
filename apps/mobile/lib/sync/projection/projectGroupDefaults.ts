import { getVehicleOwnerId } from '@/lib/trips/tripVehicle';
import { getItemTime, toRecordSet } from '../listItems';
import type { GroupDefaults } from '../documents';
import type { StoredTrip } from '../records';
import type { ProjectedGroupEntry } from './projectLists';

function isCounted(item: ProjectedGroupEntry): boolean {
  if (item.type === 'settlement') return false;
  const { status, isUnsaved } = item.type === 'trip' ? item.trip : item.expense;
  return status === 'active' && !isUnsaved;
}

function listDrivers(trip: StoredTrip): GroupDefaults['drivers'] {
  const { vehicleSnapshot, price, currency, tripAt } = trip;
  const vehicleOwnerId = getVehicleOwnerId(trip);
  return trip.participants
    .filter(({ userId, isDriver }) => isDriver && !trip.declinedUserIds.includes(userId))
    .map(({ userId }) => ({ userId, vehicleOwnerId, vehicleSnapshot, price, currency, tripAt }));
}

function listRates(item: ProjectedGroupEntry): GroupDefaults['rates'] {
  if (item.type === 'settlement') return [];
  const { currency, convertedTotalCents } = item.type === 'trip' ? item.trip : item.expense;
  const totalCents = item.type === 'trip' ? item.trip.totalCost : item.expense.amountCents;
  if (convertedTotalCents === null) return [];
  return [{ currency, totalCents, convertedTotalCents, at: getItemTime(item) }];
}

/** The newest row of each key. Of two with the same time, the first wins. */
function keepNewest<Row>(rows: Row[], getKey: (row: Row) => string, getTime: (row: Row) => string) {
  const newestByKey = new Map<string, Row>();
  for (const row of rows) {
    const newest = newestByKey.get(getKey(row));
    const isNewer = !newest || Date.parse(getTime(row)) > Date.parse(getTime(newest));
    if (isNewer) newestByKey.set(getKey(row), row);
  }
  return [...newestByKey.values()];
}

/** Each driver's last vehicle and each currency's last rate, in `entries` or else in `defaults`. */
export function projectGroupDefaults(
  defaults: GroupDefaults,
  entries: readonly ProjectedGroupEntry[],
): GroupDefaults {
  const countedEntries = entries.filter(isCounted);
  return {
    drivers: keepNewest(
      [...toRecordSet(countedEntries).trips.flatMap(listDrivers), ...defaults.drivers],
      (driver) => driver.userId,
      (driver) => driver.tripAt,
    ),
    rates: keepNewest(
      [...countedEntries.flatMap(listRates), ...defaults.rates],
      (rate) => rate.currency,
      (rate) => rate.at,
    ),
  };
}
