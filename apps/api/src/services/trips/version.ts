import { getLocalHour, getTotalKm, splitTrip, type ParticipantSplit } from '@pitsplit/shared';
import type { trips, TripVersion } from '../../db/schema';
import type { UserKind } from '../../schemas/common';
import type { Trip, TripInput } from '../../schemas/trips';

// Conversions between a trip's three forms: the request, the stored version and the reply.

type TripRow = typeof trips.$inferSelect;

export type UserDirectory = ReadonlyMap<string, { displayName: string | null; kind: UserKind }>;

type ServerFields = Pick<TripVersion, 'creatorId' | 'vehicleId' | 'routeId' | 'changedAt'>;

/** `updatedAt` is capped at `now`, so that a fast clock cannot block later edits. */
export function buildVersion(input: TripInput, fields: ServerFields, now: Date): TripVersion {
  return {
    ...input,
    ...fields,
    ...splitTrip(input),
    tripAtLocalHour: getLocalHour(input.tripAt),
    status: 'active',
    updatedAt: new Date(Math.min(Date.parse(input.updatedAt), now.getTime())).toISOString(),
  };
}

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

export function presentTrip(version: TripVersion, viewerId: string, users: UserDirectory): Trip {
  const isCreator = version.creatorId === viewerId;
  return {
    ...version,
    vehicleId: isCreator ? version.vehicleId : null,
    routeId: isCreator ? version.routeId : null,
    participants: version.participants.map((participant) => {
      const user = users.get(participant.userId);
      if (!user) throw new Error(`Participant ${participant.userId} was not loaded`);
      return { ...participant, displayName: user.displayName ?? '', kind: user.kind };
    }),
  };
}

export function listParticipantIds(trip: { participants: { userId: string }[] }): string[] {
  return trip.participants.map(({ userId }) => userId);
}

/** Folds case and accents in the application, since SQL's `lower` depends on the server locale. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ς', 'σ');
}
