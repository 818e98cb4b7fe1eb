import { getLocalHour, getTotalKm, type ParticipantSplit } from '@pitsplit/shared';
import type { trips, TripVersion } from '../../db/schema';
import type { UserKind } from '../../schemas/common';

// Conversions between a trip's version and its row.

type TripRow = typeof trips.$inferSelect;

export type UserDirectory = ReadonlyMap<string, { displayName: string | null; kind: UserKind }>;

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

export function fromTripRow(
  row: Omit<TripRow, 'createHash' | 'tripInstant'>,
  participants: ParticipantSplit[],
): TripVersion {
  return {
    ...row,
    totalKm: getTotalKm(row.oneWayKm, row.isReturn),
    tripAtLocalHour: getLocalHour(row.tripAt),
    participants,
    updatedAt: row.updatedAt.toISOString(),
    changedAt: row.changedAt?.toISOString() ?? null,
  };
}
