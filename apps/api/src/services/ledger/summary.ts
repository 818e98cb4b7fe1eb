import { defineStatement, getOnlyRow, type Database } from '../../db/client';
import { ALL_TIME_PERIOD } from '../../db/schema';
import type { Ledger } from '../../schemas/ledger';

// One statement, so that appliedWriteIds and the balances come from the same snapshot.
const selectLedger = defineStatement<[userId: string, writeIds: string[]], Ledger>(
  'select_ledger',
  `with own_balances as (
     select other_user_id, currency, net_cents, (
       select id from settlements s
       where s.user_a = least($1::uuid, other_user_id) and s.user_b = greatest($1, other_user_id)
         and s.currency = b.currency
       order by s.sequence desc limit 1
     ) as last_settlement_id
     from user_balances b where user_id = $1
   ), related as materialized (
     select array(select friend_id from user_friends where user_id = $1) as friend_ids,
       array(select id from users where guest_owner_id = $1 and guest_removed_at is null)
         as guest_ids,
       array(select other_user_id from own_balances where net_cents <> 0) as unsettled_ids
   )
   select (
     select coalesce(json_agg(json_build_object(
       'user', json_build_object('id', u.id, 'displayName', u.display_name),
       'kind', u.kind,
       'isFriend', u.id = any(friend_ids),
       'isOwnGuest', u.id = any(guest_ids),
       'tripCount', coalesce((
         select trip_count from pair_trip_counts
         where user_a = least($1, u.id) and user_b = greatest($1, u.id)), 0),
       'balances', array(
         select json_build_object('currency', currency, 'netCents', net_cents) from own_balances
         where other_user_id = u.id and net_cents <> 0 order by currency),
       'lastSettlements', array(
         select json_build_object('currency', currency, 'settlementId', last_settlement_id)
         from own_balances
         where other_user_id = u.id and last_settlement_id is not null order by currency)
     ) order by u.display_name, u.id), '[]')
     from related join users u on u.id = any(friend_ids || guest_ids || unsettled_ids)
   ) as entries, (
     select json_build_object(
       'tripCount', coalesce(sum(trip_count), 0), 'totalKm', coalesce(sum(total_km), 0))
     from user_totals where user_id = $1 and period = '${ALL_TIME_PERIOD}'
   ) as totals,
   -- A scalar subquery, because with a join the planner can scan all of the user's keys.
   array(
     select distinct write_id from unnest($2::uuid[]) as write_id
     where (select true from idempotency_keys where user_id = $1 and key = write_id)
   ) as "appliedWriteIds"`,
);

export async function getLedger(db: Database, userId: string, writeIds: string[]): Promise<Ledger> {
  return getOnlyRow(await selectLedger(db, userId, writeIds));
}
