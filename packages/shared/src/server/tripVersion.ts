import { reassignTrip, type ClaimantIds } from '../claims';
import { getLocalHour } from '../tripAt';
import {
  listParticipantIds,
  sortByUserId,
  splitEditedTrip,
  toParticipantSplit,
  type ParticipantSplit,
  type SplitInput,
  type StoredSplit,
} from '../split';

// A version is a trip as a server stores it: the request, its split and the server's own fields.

export interface ServerTripFields {
  creatorId: string;
  vehicleId: string | null;
  routeId: string | null;
  changedAt: string | null;
}

interface TripRequest extends SplitInput {
  tripAt: string;
  updatedAt: string;
  priceTypedAt?: string | null;
}

type Version = ServerTripFields & { participants: ParticipantSplit[] };

/** Keeps the create hash of a request that predates `shareCount`. */
export function omitDefaultShareCount<Participant extends { shareCount?: number }>(
  participant: Participant,
) {
  return participant.shareCount === 1 ? { ...participant, shareCount: undefined } : participant;
}

/** What a repeated create must equal. The participants' order and the edit times are not content. */
export function getTripContent({ updatedAt, priceTypedAt, ...content }: TripRequest): object {
  return {
    ...content,
    participants: sortByUserId(content.participants).map(omitDefaultShareCount),
  };
}

/** The earlier of `updatedAt` and `now`, so that a fast clock cannot block later edits. */
export function capUpdatedAt(updatedAt: string, now: Date): string {
  return new Date(Math.min(Date.parse(updatedAt), now.getTime())).toISOString();
}

/** A decline outlives an edit while its user stays on the trip. */
function listRetainedDeclines(
  trip: { participants: readonly { userId: string }[] },
  previous: { declinedUserIds: string[] } | undefined,
): string[] {
  return listParticipantIds(trip)
    .filter((id) => previous?.declinedUserIds.includes(id))
    .sort();
}

/** `previous` is the version being edited. */
export function buildVersion<Input extends TripRequest>(
  { participants, priceTypedAt, ...input }: Input,
  fields: ServerTripFields,
  now: Date,
  previous?: SplitInput & StoredSplit & { declinedUserIds: string[] },
) {
  return {
    ...input,
    ...fields,
    ...splitEditedTrip({ ...input, participants }, previous),
    declinedUserIds: listRetainedDeclines({ participants }, previous),
    tripAtLocalHour: getLocalHour(input.tripAt),
    status: 'active' as const,
    updatedAt: capUpdatedAt(input.updatedAt, now),
  };
}

/**
 * A write may name a guest who has been claimed since it was queued. It is split with the guest's
 * id, as the phone previewed it, and then reassigned here.
 */
export function reassignVersion<TripVersion extends Parameters<typeof reassignTrip>[0]>(
  version: TripVersion,
  claimantIds: ClaimantIds,
  previous?: { declinedUserIds: string[] },
): TripVersion {
  const reassigned = reassignTrip({ ...version, declinedUserIds: [] }, claimantIds);
  return { ...reassigned, declinedUserIds: listRetainedDeclines(reassigned, previous) };
}

/**
 * The reply for `viewerId`: names are added, and only the creator sees the vehicle and route ids.
 * `users` has the participants and the creator. A past version has no `changeSequence`.
 */
export function presentTrip<TripVersion extends Version, Kind>(
  version: TripVersion,
  viewerId: string,
  users: ReadonlyMap<string, { displayName: string | null; kind: Kind }>,
  changeSequence = 0,
) {
  function getUser(userId: string) {
    const user = users.get(userId);
    if (!user) throw new Error(`User ${userId} was not loaded`);
    return { displayName: user.displayName ?? '', kind: user.kind };
  }
  const isCreator = version.creatorId === viewerId;
  const unchangedFields: Omit<TripVersion, 'vehicleId' | 'routeId' | 'participants'> = version;
  return {
    ...unchangedFields,
    vehicleId: isCreator ? version.vehicleId : null,
    routeId: isCreator ? version.routeId : null,
    creatorName: getUser(version.creatorId).displayName,
    // V8 is several times slower at adding fields to a spread copy, and this runs for each listed row.
    participants: version.participants.map((participant) =>
      Object.assign(toParticipantSplit(participant), getUser(participant.userId)),
    ),
    changeSequence,
  };
}
