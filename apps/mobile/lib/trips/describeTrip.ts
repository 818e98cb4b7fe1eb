import {
  findRiddenSpan,
  listParticipantIds,
  type ExtraCostKind,
  type RiddenSpan,
} from '@pitsplit/shared';
import type { Group, Trip, TripParticipant } from '@/lib/api/generated';
import { getVehicleOwnerId } from './tripVehicle';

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

export type TitledTrip = Pick<Trip, 'originLabel' | 'destLabel'> &
  Partial<Pick<Trip, 'stops' | 'note'>>;

function describeVia({ stops = [] }: TitledTrip): string {
  const [firstStop] = stops;
  if (!firstStop) return '';
  const name = shortenLocationLabel(firstStop.label) || 'a stop';
  return ` via ${stops.length === 1 ? name : `${stops.length}\u00a0stops`}`;
}

/** A trip without places takes the name of its saved route, which only its creator has, or its note. */
export function getTripTitle(trip: TitledTrip, routeName?: string): string {
  const origin = shortenLocationLabel(trip.originLabel);
  const destination = shortenLocationLabel(trip.destLabel);
  if (origin && destination) return `${origin} → ${destination}${describeVia(trip)}`;
  if (origin) return `From ${origin}`;
  return destination || routeName || trip.note || 'Shared lap';
}

/** The labels of the origin, the stops and the destination, with a name for each that has none. */
export function listPointLabels({ originLabel, stops, destLabel }: Trip): string[] {
  return [
    originLabel || 'Start',
    ...stops.map(({ label }, index) => label || `Stop ${index + 1}`),
    destLabel || 'Finish',
  ];
}

/** The points at which a rider joined and left, or null unless their distance is that of some legs. */
export function findParticipantSpan(trip: Trip, { riddenKm }: TripParticipant): RiddenSpan | null {
  if (riddenKm === null || trip.legDistancesKm === null) return null;
  return findRiddenSpan(trip.legDistancesKm, trip.isReturn, riddenKm);
}

export function formatTripCount(tripCount: number): string {
  return `LAP ${String(tripCount).padStart(3, '0')}`;
}

/** "A", "A and B", or "A, B and C". */
export function joinNames(names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** The name of a participant or the creator within a sentence, where the viewer is "you". */
export function getParticipantName(trip: Trip, userId: string, viewerId: string): string {
  if (userId === viewerId) return 'you';
  const participant = trip.participants.find((item) => item.userId === userId);
  return participant?.displayName ?? (userId === trip.creatorId ? trip.creatorName : 'someone');
}

/** For the start of a sentence or a line, where the viewer is "You". */
export function getParticipantSubjectName(trip: Trip, userId: string, viewerId: string): string {
  return userId === viewerId ? 'You' : getParticipantName(trip, userId, viewerId);
}

/** "Your car" or "Bea’s car". The owner may be a member of `group` who is not on the trip. */
export function describeVehicleOwner(
  trip: Trip,
  viewerId: string,
  group: Pick<Group, 'members'> | undefined,
): string {
  const ownerId = getVehicleOwnerId(trip);
  if (ownerId === viewerId) return 'Your car';
  const isNamedByTrip = ownerId === trip.creatorId || listParticipantIds(trip).includes(ownerId);
  const name = isNamedByTrip
    ? getParticipantName(trip, ownerId, viewerId)
    : group?.members.find(({ user }) => user.id === ownerId)?.user.displayName;
  return name ? `${name}’s car` : 'Someone else’s car';
}

export function sortViewerFirst<Participant extends { userId: string }>(
  participants: readonly Participant[],
  viewerId: string,
): Participant[] {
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
