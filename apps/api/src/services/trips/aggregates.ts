import {
  calculateDebts,
  getLocalMonth,
  getNetCents,
  getParticipantTotals,
  isGhostRiderHour,
  listParticipantIds,
} from '@pitsplit/shared';
import { defineStatement } from '../../db/client';
import { ALL_TIME_PERIOD, type TripVersion } from '../../db/schema';
import type { Write } from '../writes';

type Sign = 1 | -1;

// One statement, because it runs while every participant is locked.
const updateAggregates = defineStatement<
  [
    sign: Sign,
    currency: string,
    pairsJson: string,
    totalsJson: string,
    periods: string[],
    routeId: string | null,
  ]
>(
  'update_aggregates',
  `with pairs as (
     select * from json_to_recordset($3) as r ("userA" uuid, "userB" uuid, "netCents" bigint)
   ), trip_counts as (
     insert into pair_trip_counts as t (user_a, user_b, trip_count)
     select "userA", "userB", $1::integer from pairs
     on conflict (user_a, user_b) do update set trip_count = t.trip_count + excluded.trip_count
   ), pair_balances as (
     insert into balances as t (user_a, user_b, currency, net_cents)
     select "userA", "userB", $2, $1 * "netCents" from pairs where "netCents" <> 0
     on conflict (user_a, user_b, currency) do update set
       net_cents = t.net_cents + excluded.net_cents
   ), route as (
     update saved_routes set trip_count = trip_count + $1 where id = $6 and deleted_at is null
   )
   insert into user_totals as t (
     user_id, period, currency, trip_count, driver_trip_count, multi_driver_trip_count,
     ghost_rider_trip_count, total_km, driver_km, electric_driver_km, spend_cents)
   select "userId", period, $2, $1 * "tripCount", $1 * "driverTripCount",
     $1 * "multiDriverTripCount", $1 * "ghostRiderTripCount", $1 * "totalKm", $1 * "driverKm",
     $1 * "electricDriverKm", $1 * "spendCents"
   from unnest($5::text[]) as period, json_to_recordset($4) as r (
     "userId" uuid, "tripCount" integer, "driverTripCount" integer, "multiDriverTripCount" integer,
     "ghostRiderTripCount" integer, "totalKm" numeric, "driverKm" numeric,
     "electricDriverKm" numeric, "spendCents" bigint)
   on conflict (user_id, period, currency) do update set
     trip_count = t.trip_count + excluded.trip_count,
     driver_trip_count = t.driver_trip_count + excluded.driver_trip_count,
     multi_driver_trip_count = t.multi_driver_trip_count + excluded.multi_driver_trip_count,
     ghost_rider_trip_count = t.ghost_rider_trip_count + excluded.ghost_rider_trip_count,
     total_km = t.total_km + excluded.total_km,
     driver_km = t.driver_km + excluded.driver_km,
     electric_driver_km = t.electric_driver_km + excluded.electric_driver_km,
     spend_cents = t.spend_cents + excluded.spend_cents`,
);

function isAccount({ lockedUsers }: Write, userId: string): boolean {
  return lockedUsers.get(userId)?.kind === 'account';
}

/** A pair without an account has no ledger: no one could read or settle it. */
function listPairAmounts(write: Write, version: TripVersion) {
  const debts = calculateDebts(version.participants);
  const userIds = listParticipantIds(version);
  return userIds.flatMap((userA) =>
    userIds
      .filter((userB) => userA < userB && (isAccount(write, userA) || isAccount(write, userB)))
      .map((userB) => ({ userA, userB, netCents: getNetCents(debts, userA, userB) })),
  );
}

/** Guests and deleted accounts are not ranked, so they have no totals. */
function listAccountTotals(write: Write, version: TripVersion) {
  return version.participants
    .filter(({ userId }) => isAccount(write, userId))
    .map((participant) => ({
      ...getParticipantTotals(version, participant),
      userId: participant.userId,
      ghostRiderTripCount: isGhostRiderHour(version.tripAtLocalHour) ? 1 : 0,
      spendCents: participant.shareCents,
    }));
}

async function applyVersion(write: Write, version: TripVersion, sign: Sign): Promise<void> {
  await updateAggregates(
    write.tx,
    sign,
    version.currency,
    JSON.stringify(listPairAmounts(write, version)),
    JSON.stringify(listAccountTotals(write, version)),
    [ALL_TIME_PERIOD, getLocalMonth(version.tripAt)],
    version.routeId,
  );
}

/** Adds a trip to the balances, the pair and route trip counts, and the users' totals. */
export function addToAggregates(write: Write, version: TripVersion): Promise<void> {
  return applyVersion(write, version, 1);
}

export function subtractFromAggregates(write: Write, version: TripVersion): Promise<void> {
  return applyVersion(write, version, -1);
}
