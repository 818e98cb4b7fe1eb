import { and, asc, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { groupMembers, groups, users } from '../../db/schema';
import type { Group } from '../../schemas/groups';
import { nestRows } from '../queries/nested';
import { toUserSummary } from '../users';
import { IS_ACTIVE_MEMBER } from './access';
import { selectFirstCost } from './entries';

function selectEntryTime(db: Queryable, order: typeof asc): SQL<string | null> {
  const entry = selectFirstCost(db, ({ groupId }) => eq(groupId, groups.id), order);
  return sql`${db.select({ at: entry.at }).from(entry)}`;
}

function selectGroups(db: Queryable, isListedMembership: SQL | undefined) {
  const { id, name, currency, fuelSource, createdAt, changeSequence } = groups;
  const fields = {
    ...{ id, name, currency, fuelSource, createdAt, changeSequence },
    // Both are null only in a group without members.
    joinCode: sql<string>`${groups.joinCode}`,
    ownerId: sql<string>`${groups.ownerId}`,
    totalCents: groups.totalCents,
    tripCount: groups.tripCount,
    totalKm: groups.totalKm,
    firstEntryAt: selectEntryTime(db, asc),
    lastEntryAt: selectEntryTime(db, desc),
    isArchived: groupMembers.isArchived,
    netCents: groupMembers.netCents,
  };
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(groupMembers)
      .innerJoin(groups, eq(groups.id, groupMembers.groupId))
      .where(isListedMembership)
      .orderBy(desc(groupMembers.joinSequence), id),
  );
}

function selectMembers(db: Queryable, isListedMembership: SQL | undefined) {
  const { groupId, userId, isFormer, netCents, driverTripCount } = groupMembers;
  const { paidCents, shareCents, sentCents, receivedCents } = groupMembers;
  // The limit keeps this a lookup for each member. A plain join could scan all users.
  const user = db.select().from(users).where(eq(users.id, userId)).limit(1).as('member');
  const { id, displayName, kind, sourceGuestId, paymentDetails } = user;
  const fields = {
    ...{ groupId, id, displayName, kind, sourceGuestId, paymentDetails, isFormer },
    ...{ paidCents, shareCents, sentCents, receivedCents, netCents, driverTripCount },
  };
  const groupIds = db.select({ groupId }).from(groupMembers).where(isListedMembership);
  const isListed = or(IS_ACTIVE_MEMBER, ne(netCents, 0));
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(groupMembers)
      .crossJoinLateral(user)
      .where(and(eq(groupId, sql`any(array${groupIds})`), isListed))
      .orderBy(groupId, userId),
  );
}

/** Selected fields for `toGroups`: the groups of `viewerId`, or only `groupId` if it is one. */
export function getGroupFields(db: Queryable, viewerId: SQL, groupId?: SQL) {
  const isListedMembership = and(
    eq(groupMembers.userId, viewerId),
    IS_ACTIVE_MEMBER,
    groupId && eq(groupMembers.groupId, groupId),
  );
  return {
    groups: selectGroups(db, isListedMembership),
    members: selectMembers(db, isListedMembership),
  };
}

type GroupFields = ReturnType<typeof getGroupFields>;
type GroupRows = { [Name in keyof GroupFields]: GroupFields[Name]['_']['type'] };

function toMember(row: GroupRows['members'][number]): Group['members'][number] {
  const { groupId, id, displayName, paymentDetails, ...member } = row;
  const showsPaymentDetails = !member.isFormer || member.netCents > 0;
  return {
    ...member,
    user: toUserSummary({ id, displayName }),
    paymentDetails: showsPaymentDetails ? paymentDetails : null,
  };
}

export function toGroups(rows: GroupRows): Group[] {
  return rows.groups.map((group) => ({
    ...group,
    createdAt: group.createdAt.toISOString(),
    members: rows.members.filter(({ groupId }) => groupId === group.id).map(toMember),
  }));
}
