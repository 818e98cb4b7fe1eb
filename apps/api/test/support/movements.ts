import { queryRows } from './database';

/** Each balance, with the sum of its movements. */
export function listBalanceSums(app) {
  return queryRows(
    app,
    `select b.net_cents::float8 as "netCents", coalesce(sum(m.net_cents), 0)::float8 as "movedCents"
     from balances b left join balance_movements m using (user_a, user_b, currency)
     group by b.user_a, b.user_b, b.currency`,
  );
}

/** A record's events in order. Each movement is `[userA, userB, currency, netCents]`. */
export function listEvents(app, recordId: string) {
  return queryRows(
    app,
    `select reason, actor_id as "actorId", array(
       select json_build_array(user_a, user_b, currency, net_cents) from balance_movements
       where event_id = e.id order by user_a, user_b, currency) as movements
     from ledger_events e where $1 in (trip_id, settlement_id) order by id`,
    [recordId],
  );
}

/** Each group member's net, with the sum of its movements. */
export function listNetSums(app) {
  return queryRows(
    app,
    `select g.net_cents::float8 as "netCents", coalesce(sum(m.net_cents), 0)::float8 as "movedCents"
     from group_members g left join group_movements m using (group_id, user_id)
     group by g.group_id, g.user_id`,
  );
}
