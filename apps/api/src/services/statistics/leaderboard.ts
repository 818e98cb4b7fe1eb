import { defineStatement, getOnlyRow, type Database } from '../../db/client';
import { ALL_TIME_PERIOD } from '../../db/schema';
import type { Leaderboard } from '../../schemas/statistics';

const selectLeaderboard = defineStatement<[userId: string, period: string], Leaderboard>(
  'select_leaderboard',
  `select viewer.currency, (
     select json_agg(json_build_object(
       'user', json_build_object('id', u.id, 'displayName', coalesce(u.display_name, '')),
       'totalKm', t.total_km, 'driverKm', t.driver_km, 'tripCount', t.trip_count,
       'driverTripCount', t.driver_trip_count, 'spendCents', t.spend_cents
     ) order by t.total_km desc, u.id)
     from users u
     cross join lateral (
       select coalesce(sum(total_km), 0) as total_km, coalesce(sum(driver_km), 0) as driver_km,
         coalesce(sum(trip_count), 0) as trip_count,
         coalesce(sum(driver_trip_count), 0) as driver_trip_count,
         coalesce(sum(spend_cents) filter (where currency = viewer.currency), 0) as spend_cents
       from user_totals where user_id = u.id and period = $2
     ) t
     where u.id = any(array(select friend_id from user_friends where user_id = $1) || viewer.id)
   ) as entries
   from users viewer where viewer.id = $1`,
);

export async function getLeaderboard(
  db: Database,
  userId: string,
  period = ALL_TIME_PERIOD,
): Promise<Leaderboard> {
  return getOnlyRow(await selectLeaderboard(db, userId, period));
}
