import {
  isTripAtInRange,
  LIMITS,
  listDriverAndPayerIds,
  type CurrencyCode,
} from '@pitsplit/shared';
import { defineStatement, getOnlyRow } from '../../db/client';
import type { TripVersion } from '../../db/schema';
import { ApiError } from '../../errors';
import type { TripInput } from '../../schemas/trips';
import { isActiveGuestOf } from '../guests';
import type { Write } from '../writes';
import { listParticipantIds } from './version';

export interface TripContext {
  existing: { createHash: string | null } | null;
  /** The participants who are friends of the writer. */
  friendIds: string[];
  /** The input's ids, or null where they are not the writer's own. */
  vehicleId: string | null;
  routeId: string | null;
}

const selectTripContext = defineStatement<
  [
    userId: string,
    tripId: string,
    participantIds: string[],
    vehicleId: string | null,
    routeId: string | null,
  ],
  TripContext
>(
  'select_trip_context',
  `select
     (select json_build_object('createHash', create_hash) from trips where id = $2) as existing,
     array(select friend_id from user_friends where user_id = $1 and friend_id = any($3))
       as "friendIds",
     (select id from vehicles where id = $4 and owner_id = $1) as "vehicleId",
     (select id from saved_routes where id = $5 and owner_id = $1) as "routeId"`,
);

export async function loadTripContext(
  { tx, userId }: Write,
  input: TripInput,
): Promise<TripContext> {
  const { id, vehicleId, routeId } = input;
  return getOnlyRow(
    await selectTripContext(tx, userId, id, listParticipantIds(input), vehicleId, routeId),
  );
}

/** What the trip adds to the user's debts in `currency`. Negative when it leaves them in credit. */
function getDebtCents(version: TripVersion, userId: string, currency: CurrencyCode): number {
  const participant = version.participants.find((candidate) => candidate.userId === userId);
  if (!participant || version.currency !== currency) return 0;
  return participant.shareCents - participant.paidCents;
}

/** Someone who is no longer a friend or guest may stay on a trip, but may not come to owe more. */
function assertMayStay(userId: string, version: TripVersion, previous?: TripVersion): void {
  if (!previous || !listParticipantIds(previous).includes(userId)) {
    throw new ApiError(
      'participant_not_friend',
      `Participant ${userId} is neither a friend nor a guest of the creator`,
    );
  }
  const isDebtRaised = [previous.currency, version.currency].some(
    (currency) =>
      getDebtCents(version, userId, currency) > getDebtCents(previous, userId, currency),
  );
  if (isDebtRaised) {
    throw new ApiError(
      'former_friend_debt_increase',
      `The edit raises the debt of participant ${userId}, who is no longer a friend`,
    );
  }
}

/** The rules that depend on the clock or on stored data. `previous` is the version being edited. */
export function assertTripAllowed(
  { userId: creatorId, lockedUsers }: Write,
  { friendIds }: TripContext,
  version: TripVersion,
  previous?: TripVersion,
): void {
  if (!isTripAtInRange(version.tripAt, Date.now())) {
    const { earliestTripYear, maxTripFutureHours } = LIMITS;
    throw new ApiError(
      'trip_date_out_of_range',
      `tripAt must be from ${earliestTripYear} to ${maxTripFutureHours} hours ahead`,
    );
  }
  const participantIds = listParticipantIds(version);
  if (!participantIds.includes(creatorId)) {
    throw new ApiError('validation_failed', 'participants must include the creator');
  }
  for (const userId of participantIds) {
    const user = lockedUsers.get(userId);
    const isOwnGuest = user !== undefined && isActiveGuestOf(user, creatorId);
    const isTaggable = userId === creatorId || friendIds.includes(userId) || isOwnGuest;
    if (!isTaggable) assertMayStay(userId, version, previous);
  }
  const guestId = listDriverAndPayerIds(version).find(
    (id) => lockedUsers.get(id)?.kind === 'guest',
  );
  if (guestId) throw new ApiError('validation_failed', `Guest ${guestId} cannot drive or pay`);
}
