import { getLocalHour, getTotalKm, type ParticipantSplit } from '@pitsplit/shared';
import { presentTrip, type Cursor } from '@pitsplit/shared/server';
import { defineStatement, type Queryable } from '../../db/client';
import type { TripVersion } from '../../db/schema';
import type { UserKind } from '../../schemas/common';
import type { Trip } from '../../schemas/trips';

interface ParticipantRow extends ParticipantSplit {
  displayName: string | null;
  kind: UserKind;
  /** Null unless an edit removed the user. */
  removedVersion: TripVersion | null;
}

type TripRow = Omit<TripVersion, 'totalKm' | 'tripAtLocalHour' | 'participants'> & {
  participants: ParticipantRow[];
};

export interface VisibleTrip extends Cursor {
  viewerId: string;
  /** The current version, or the last one that the viewer was on. */
  version: TripVersion;
  users: ReadonlyMap<string, Pick<ParticipantRow, 'displayName' | 'kind'>>;
}

const formatInstant = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// One JSON value for each trip, which Node parses faster than 26 columns.
// The viewer is not in the WHERE clause, where the planner could scan all of their trips.
const TRIP_JSON = `select to_json(trip) from (
  select id, creator_id as "creatorId", origin_label as "originLabel", dest_label as "destLabel",
    origin_lat as "originLat", origin_lng as "originLng", dest_lat as "destLat",
    dest_lng as "destLng", polyline, one_way_km as "oneWayKm", is_return as "isReturn",
    vehicle_snapshot as "vehicleSnapshot", price, currency, trip_at as "tripAt",
    vehicle_id as "vehicleId", route_id as "routeId", payer_ids as "payerIds",
    extra_costs as "extraCosts", fuel_cost_override_cents as "fuelCostOverrideCents",
    fuel_cost_cents as "fuelCostCents", total_cost as "totalCost", status,
    ${formatInstant('updated_at')} as "updatedAt", ${formatInstant('changed_at')} as "changedAt",
    (select json_agg(participant) from (
      select p.user_id as "userId", p.is_driver as "isDriver", p.is_one_way as "isOneWay",
        p.share_cents as "shareCents", p.paid_cents as "paidCents",
        p.removed_version as "removedVersion", u.display_name as "displayName", u.kind
      from trip_participants p join users u on u.id = p.user_id
      where p.trip_id = trips.id order by p.user_id
    ) participant) as participants
  from trips where id = selected.id
) trip`;

function toSplit({
  userId,
  isDriver,
  isOneWay,
  shareCents,
  paidCents,
}: ParticipantRow): ParticipantSplit {
  return { userId, isDriver, isOneWay, shareCents, paidCents };
}

/** Empty when the viewer has never been on the trip. */
function toVisibleTrips(row: TripRow, instant: Date, viewerId: string): VisibleTrip[] {
  const users = new Map(row.participants.map((participant) => [participant.userId, participant]));
  const viewer = users.get(viewerId);
  if (!viewer) return [];
  const version = viewer.removedVersion ?? {
    totalKm: getTotalKm(row.oneWayKm, row.isReturn),
    tripAtLocalHour: getLocalHour(row.tripAt),
    ...row,
    participants: row.participants.filter(({ removedVersion }) => !removedVersion).map(toSplit),
  };
  return [{ instant, id: row.id, viewerId, version, users }];
}

/**
 * The only way to read trips, so that it alone decides who sees which version. `keysQuery` selects
 * the `id` of each trip and the `instant` that orders them, newest first.
 */
export function defineTripQuery<Values extends unknown[]>(name: string, keysQuery: string) {
  const selectRows = defineStatement<Values, { instant: Date; row: TripRow }>(
    name,
    `select instant, (${TRIP_JSON}) as row from (${keysQuery}) selected
     order by instant desc, id desc`,
  );
  return async (db: Queryable, viewerId: string, values: Values): Promise<VisibleTrip[]> =>
    (await selectRows(db, ...values)).flatMap(({ row, instant }) =>
      toVisibleTrips(row, instant, viewerId),
    );
}

export function toTrip({ version, viewerId, users }: VisibleTrip): Trip {
  return presentTrip(version, viewerId, users);
}
