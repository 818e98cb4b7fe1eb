import { listDriverAndPayerIds, listParticipantIds } from '@pitsplit/shared';
import { assertParticipantsAllowed, assertTripAtInRange } from '@pitsplit/shared/server';
import { defineStatement, getOnlyRow, type Transaction } from '../../db/client';
import type { TripVersion } from '../../db/schema';
import { ApiError } from '../../errors';
import type { TripInput } from '../../schemas/trips';
import { isActiveGuestOf } from '../guests';
import type { Write } from '../writes';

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
  tx: Transaction,
  userId: string,
  input: TripInput,
): Promise<TripContext> {
  const { id, vehicleId, routeId } = input;
  return getOnlyRow(
    await selectTripContext(tx, userId, id, listParticipantIds(input), vehicleId, routeId),
  );
}

/** The rules that depend on the clock or on stored data. `previous` is the version being edited. */
export function assertTripAllowed(
  { userId: creatorId, lockedUsers }: Write,
  { friendIds }: TripContext,
  version: TripVersion,
  previous?: TripVersion,
): void {
  assertTripAtInRange(version.tripAt, Date.now());
  const ownGuestIds = [...lockedUsers.values()]
    .filter((user) => isActiveGuestOf(user, creatorId))
    .map(({ id }) => id);
  assertParticipantsAllowed([...friendIds, ...ownGuestIds], version, previous);
  const guestId = listDriverAndPayerIds(version).find(
    (id) => lockedUsers.get(id)?.kind === 'guest',
  );
  if (guestId) throw new ApiError('validation_failed', `Guest ${guestId} cannot drive or pay`);
}
