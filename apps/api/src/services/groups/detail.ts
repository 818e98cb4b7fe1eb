import { CURRENCY_CODES, suggestPayments, type CurrencyCode } from '@pitsplit/shared';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Queryable } from '../../db/client';
import { groupMembers, tripParticipants, trips, users } from '../../db/schema';
import { requireFound } from '../../errors';
import type { GroupDetail } from '../../schemas/groups';
import { nestRows } from '../queries/nested';
import { IS_ACTIVE_MEMBER } from './access';
import { selectFirstCost, type CostTable } from './entries';
import { getGroupFields, toGroups } from './select';

const GROUP_ID = sql`${sql.placeholder('groupId')}::uuid`;
const VIEWER_ID = sql`${sql.placeholder('viewerId')}::uuid`;

function selectDrivers(db: Queryable) {
  const lastTripId = db
    .select({ id: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.groupId, GROUP_ID),
        eq(tripParticipants.userId, groupMembers.userId),
        sql`${tripParticipants.isDriver}`,
        isNotNull(tripParticipants.countedTotalKm),
      ),
    )
    .orderBy(desc(tripParticipants.tripInstant))
    .limit(1);
  const lastTrip = db.select().from(trips).where(eq(trips.id, lastTripId)).limit(1).as('last_trip');
  const fields = {
    userId: groupMembers.userId,
    vehicleOwnerId: sql<string>`coalesce(${lastTrip.vehicleOwnerId}, ${lastTrip.creatorId})`,
    vehicleSnapshot: lastTrip.vehicleSnapshot,
    price: lastTrip.price,
    currency: lastTrip.currency,
    tripAt: lastTrip.tripAt,
  };
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(groupMembers)
      .crossJoinLateral(lastTrip)
      .where(and(eq(groupMembers.groupId, GROUP_ID), IS_ACTIVE_MEMBER))
      .orderBy(groupMembers.userId),
  );
}

/** A lookup for each currency, because listing the currencies in use would read every entry. */
function selectRates(db: Queryable) {
  const currency = sql<CurrencyCode>`rate_currency`;
  const matchConverted = (table: CostTable) =>
    and(
      eq(table.groupId, GROUP_ID),
      eq(table.currency, currency),
      isNotNull(table.convertedTotalCents),
    );
  const lastEntry = selectFirstCost(db, matchConverted, desc);
  const fields = {
    currency,
    totalCents: sql<number>`abs(${lastEntry.totalCents})`,
    convertedTotalCents: sql<number>`abs(${lastEntry.convertedTotalCents})`,
    at: sql<string>`${lastEntry.at}`,
  };
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(sql`unnest(${sql.param(CURRENCY_CODES)}::text[]) as rate_currency`)
      .crossJoinLateral(lastEntry),
  );
}

// One statement, so that all of its parts come from the same snapshot.
const selectGroupDetail = defineQuery((db) =>
  db
    .select({
      ...getGroupFields(db, VIEWER_ID, GROUP_ID),
      drivers: selectDrivers(db),
      rates: selectRates(db),
    })
    .from(users)
    .where(eq(users.id, VIEWER_ID))
    .prepare('select_group_detail'),
);

/** 404 unless the viewer is an active member. */
export async function getGroup(
  db: Queryable,
  viewerId: string,
  groupId: string,
): Promise<GroupDetail> {
  const row = getOnlyRow(await selectGroupDetail(db).execute({ viewerId, groupId }));
  const group = requireFound(toGroups(row)[0], 'group');
  const nets = group.members.map(({ user, netCents }) => ({ userId: user.id, netCents }));
  const { drivers, rates } = row;
  return { ...group, suggestedPayments: suggestPayments(nets), drivers, rates };
}
