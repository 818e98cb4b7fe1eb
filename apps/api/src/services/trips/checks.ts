import { listDriverAndPayerIds, listParticipantIds } from '@pitsplit/shared';
import {
  assertFormerFriendsProtected,
  assertParticipantsAllowed,
  assertTripAtInRange,
} from '@pitsplit/shared/server';
import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow } from '../../db/client';
import {
  savedRoutes,
  trips,
  userFriends,
  users,
  vehicles,
  type TripVersion,
} from '../../db/schema';
import { ApiError } from '../../errors';
import type { TripInput } from '../../schemas/trips';
import { isActiveGuestOf } from '../guests';
import type { Write } from '../writes';

const selectTripContext = defineQuery((db) => {
  const userId = sql.placeholder('userId');
  const friendIds = db
    .select({ id: userFriends.friendId })
    .from(userFriends)
    .where(
      and(
        eq(userFriends.userId, userId),
        eq(userFriends.friendId, sql`any(${sql.placeholder('lockedIds')})`),
      ),
    );
  const isOwnRow = (table: typeof vehicles | typeof savedRoutes, idName: string) =>
    and(eq(table.id, sql.placeholder(idName)), eq(table.ownerId, userId));
  return db
    .select({
      existing: { id: trips.id, createHash: trips.createHash },
      friendIds: sql<string[]>`array${friendIds}`,
      vehicleId: vehicles.id,
      routeId: savedRoutes.id,
    })
    .from(users)
    .leftJoin(trips, eq(trips.id, sql.placeholder('tripId')))
    .leftJoin(vehicles, isOwnRow(vehicles, 'vehicleId'))
    .leftJoin(savedRoutes, isOwnRow(savedRoutes, 'routeId'))
    .where(eq(users.id, userId))
    .prepare('select_trip_context');
});

/**
 * The stored trip with this id, the locked users who are the writer's friends, and the vehicle and
 * route ids, each null unless it is the writer's own.
 */
export async function loadTripContext(
  { tx, userId, lockedUsers }: Write,
  { id, vehicleId, routeId }: Pick<TripInput, 'id' | 'vehicleId' | 'routeId'>,
) {
  const values = { userId, lockedIds: [...lockedUsers.keys()], tripId: id, vehicleId, routeId };
  return getOnlyRow(await selectTripContext(tx).execute(values));
}

/** The rules that depend on the clock or on stored data. `previous` is the version being edited. */
export function assertTripAllowed(
  { userId: creatorId, lockedUsers }: Write,
  friendIds: string[],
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

/** The rule that edits and deletions share. */
export function assertChangeAllowed(
  { userId: creatorId, lockedUsers }: Write,
  friendIds: string[],
  before: TripVersion,
  after: TripVersion,
): void {
  const formerFriendIds = listParticipantIds(before).filter(
    (id) => id !== creatorId && lockedUsers.get(id)?.kind === 'account' && !friendIds.includes(id),
  );
  assertFormerFriendsProtected(formerFriendIds, before, after);
}
