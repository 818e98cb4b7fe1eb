import { getLocalHour } from '../tripAt';
import { sortByUserId, splitTrip, type ParticipantSplit, type SplitInput } from '../split';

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

/** What a repeated create must equal. The participants' order and the edit times are not content. */
export function getTripContent({ updatedAt, priceTypedAt, ...content }: TripRequest): object {
  return { ...content, participants: sortByUserId(content.participants) };
}

/** `updatedAt` is capped at `now`, so that a fast clock cannot block later edits. */
export function buildVersion<Input extends TripRequest>(
  { participants, priceTypedAt, ...input }: Input,
  fields: ServerTripFields,
  now: Date,
) {
  return {
    ...input,
    ...fields,
    ...splitTrip({ ...input, participants }),
    tripAtLocalHour: getLocalHour(input.tripAt),
    status: 'active' as const,
    updatedAt: new Date(Math.min(Date.parse(input.updatedAt), now.getTime())).toISOString(),
  };
}

/**
 * The reply for `viewerId`: names are added, and only the creator sees the vehicle and route ids.
 * A past version has no `changeSequence`.
 */
export function presentTrip<TripVersion extends Version, Kind>(
  version: TripVersion,
  viewerId: string,
  users: ReadonlyMap<string, { displayName: string | null; kind: Kind }>,
  changeSequence = 0,
) {
  const isCreator = version.creatorId === viewerId;
  const unchangedFields: Omit<TripVersion, 'vehicleId' | 'routeId' | 'participants'> = version;
  return {
    ...unchangedFields,
    vehicleId: isCreator ? version.vehicleId : null,
    routeId: isCreator ? version.routeId : null,
    participants: version.participants.map((participant) => {
      const { userId, isDriver, isOneWay, shareCents, paidCents } = participant;
      const user = users.get(userId);
      if (!user) throw new Error(`Participant ${userId} was not loaded`);
      const displayName = user.displayName ?? '';
      return { userId, displayName, kind: user.kind, isDriver, isOneWay, shareCents, paidCents };
    }),
    changeSequence,
  };
}
