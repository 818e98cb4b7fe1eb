import type { trips, TripVersion } from '../../db/schema';

type TripRow = typeof trips.$inferSelect;

export function toTripRow(version: TripVersion): Omit<TripRow, 'createHash'> {
  const { participants, totalKm, tripAtLocalHour, ...columns } = version;
  return {
    ...columns,
    status: version.status === 'active' ? 'active' : 'deleted',
    tripInstant: new Date(version.tripAt),
    updatedAt: new Date(version.updatedAt),
    changedAt: version.changedAt === null ? null : new Date(version.changedAt),
  };
}
