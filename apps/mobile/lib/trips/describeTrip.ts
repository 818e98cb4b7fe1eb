import type { ExtraCostKind } from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';

const COORDINATES_PATTERN = /^-?\d+\.\d+,\s*-?\d+\.\d+$/;

export const EXTRA_COST_LABELS: Record<ExtraCostKind, string> = {
  toll: 'Toll',
  parking: 'Parking',
  ferry: 'Ferry',
  other: 'Other cost',
};

/** The first part of a label: "Northgate Campus" for "Northgate Campus, Cedar Hollow". */
export function shortenLocationLabel(label: string): string {
  if (COORDINATES_PATTERN.test(label)) return label;
  return label.split(',')[0]?.trim() || label.trim();
}

export function getTripTitle(trip: Pick<Trip, 'originLabel' | 'destLabel'>): string {
  const origin = shortenLocationLabel(trip.originLabel);
  const destination = shortenLocationLabel(trip.destLabel);
  if (origin && destination) return `${origin} → ${destination}`;
  if (origin) return `From ${origin}`;
  return destination || 'Shared lap';
}

export function formatTripCount(tripCount: number): string {
  return `LAP ${String(tripCount).padStart(3, '0')}`;
}

/** "A", "A and B", or "A, B and C". */
export function joinNames(names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** A participant's name within a sentence, where the viewer is "you". */
export function getParticipantName(trip: Trip, userId: string, viewerId: string): string {
  if (userId === viewerId) return 'you';
  return trip.participants.find((item) => item.userId === userId)?.displayName ?? 'someone';
}

export function sortViewerFirst(
  participants: readonly TripParticipant[],
  viewerId: string,
): TripParticipant[] {
  return [
    ...participants.filter(({ userId }) => userId === viewerId),
    ...participants.filter(({ userId }) => userId !== viewerId),
  ];
}

/** The names of the participants that match `predicate`, joined for use within a sentence. */
export function listParticipantNames(
  trip: Trip,
  viewerId: string,
  predicate: (participant: TripParticipant) => boolean,
): string {
  return joinNames(
    sortViewerFirst(trip.participants.filter(predicate), viewerId).map(({ userId }) =>
      getParticipantName(trip, userId, viewerId),
    ),
  );
}

export function listDriverNames(trip: Trip, viewerId: string): string {
  return listParticipantNames(trip, viewerId, ({ isDriver }) => isDriver);
}

export function listFuelPayerNames(trip: Trip, viewerId: string): string {
  return listParticipantNames(
    trip,
    viewerId,
    ({ userId, isDriver }) => trip.payerIds?.includes(userId) ?? isDriver,
  );
}
