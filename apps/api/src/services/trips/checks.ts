import { applyGroupRules, listParticipantIds } from '@pitsplit/shared';
import {
  assertBlockersProtected,
  assertFormerFriendsProtected,
  assertGroupCostComplete,
  assertGroupParticipantsAllowed,
  assertParticipantsAllowed,
  assertTripAtInRange,
  buildVersion,
  createNotMemberError,
  reassignVersion,
} from '@pitsplit/shared/server';
import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Queryable } from '../../db/client';
import {
  savedRoutes,
  trips,
  userFriends,
  users,
  vehicles,
  type TripVersion,
} from '../../db/schema';
import type { TripInput } from '../../schemas/trips';
import { listBlockerIds } from '../blocks/queries';
import { listGroupUserIds, listTaggableMemberIds, requireGroup } from '../groups/access';
import { isActiveGuestOf } from '../guests';
import { getClaimantIds, type Write } from '../writes';
import type { VisibleTrip } from './select';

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

type TripContext = Awaited<ReturnType<typeof loadTripContext>>;

/** The users to lock for a write of `trip`: its participants, and the members of its group. */
export async function listLockedIds(
  db: Queryable,
  writerId: string,
  trip: Pick<TripInput, 'groupId'> & { participants: { userId: string }[] },
): Promise<string[]> {
  const memberIds = trip.groupId === null ? [] : await listGroupUserIds(db, trip.groupId, writerId);
  return [...listParticipantIds(trip), ...memberIds];
}

/** A former member can still read the group's trips that they were on, but cannot change them. */
export function assertGroupAccess({ version, viewerId, isGroupMember }: VisibleTrip): void {
  if (version.groupId !== null && !isGroupMember) throw createNotMemberError(viewerId);
}

function listOwnGuestIds({ userId, lockedUsers }: Write): string[] {
  return [...lockedUsers.values()]
    .filter((user) => isActiveGuestOf(user, userId))
    .map(({ id }) => id);
}

/**
 * The version that `input` stores, once it has passed the rules that depend on the clock or on
 * stored data. `previous` is the version being edited.
 */
export async function buildCheckedVersion(
  write: Write,
  { friendIds, vehicleId, routeId }: TripContext,
  input: TripInput,
  previous?: TripVersion,
): Promise<TripVersion> {
  const creatorId = write.userId;
  const group = input.groupId === null ? null : await requireGroup(write, input.groupId);
  const vehicleOwnerId = input.vehicleOwnerId === creatorId ? null : input.vehicleOwnerId;
  const request = applyGroupRules({ ...input, vehicleOwnerId }, group);
  const fields = { creatorId, vehicleId, routeId, changedAt: previous?.changedAt ?? null };
  const version = reassignVersion(
    buildVersion(request, fields, new Date(), previous),
    getClaimantIds(write),
    previous,
  );

  assertTripAtInRange(version.tripAt, Date.now());
  if (group === null) {
    assertParticipantsAllowed([...friendIds, ...listOwnGuestIds(write)], version, previous);
  } else {
    assertGroupCostComplete(request, group);
    assertGroupParticipantsAllowed(await listTaggableMemberIds(write, group), version, previous);
  }
  return version;
}

/** The users for whom membership of the trip's group stands in for friendship with its creator. */
async function listFellowMemberIds(write: Write, before: TripVersion, after: TripVersion) {
  if (before.groupId !== null) return listGroupUserIds(write.tx, before.groupId, write.userId);
  return after.groupId === null ? [] : listParticipantIds(after);
}

/**
 * The rule that edits and deletions share: a change may not harm a participant who is no longer the
 * creator's friend or fellow member, or who has blocked them. `moveGroupNets` protects their nets.
 */
export async function assertChangeAllowed(
  write: Write,
  { friendIds }: TripContext,
  before: TripVersion,
  after: TripVersion,
): Promise<void> {
  const { tx, userId: creatorId, lockedUsers } = write;
  const accountIds = listParticipantIds(before).filter(
    (id) => id !== creatorId && lockedUsers.get(id)?.kind === 'account',
  );
  if (before.groupId !== null) {
    assertBlockersProtected(await listBlockerIds(tx, creatorId, accountIds), before, after);
  }
  const relatedIds = [...friendIds, ...(await listFellowMemberIds(write, before, after))];
  const formerFriendIds = accountIds.filter((id) => !relatedIds.includes(id));
  assertFormerFriendsProtected(formerFriendIds, before, after);
}
