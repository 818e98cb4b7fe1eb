import { listParticipantIds, normalizeSearchText } from '@pitsplit/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { defineStatement } from '../../db/client';
import { tripParticipants, type TripVersion } from '../../db/schema';
import type { Write } from '../writes';

const upsertParticipants = defineStatement<[tripId: string, tripInstant: Date, rowsJson: string]>(
  'upsert_participants',
  `with incoming as (
     select * from json_to_recordset($3) as r (
       "userId" uuid, "isAccount" boolean, "isDriver" boolean, "isOneWay" boolean,
       "shareCents" bigint, "paidCents" bigint, "searchText" text, "changedAt" timestamptz,
       "countedTotalKm" numeric, "countedParticipantCount" integer)
   ), participants as (
     insert into trip_participants (
       trip_id, user_id, is_driver, is_one_way, share_cents, paid_cents, search_text, changed_at,
       counted_total_km, counted_participant_count)
     select $1, "userId", "isDriver", "isOneWay", "shareCents", "paidCents", "searchText",
       "changedAt", "countedTotalKm", "countedParticipantCount"
     from incoming
     on conflict (trip_id, user_id) do update set
       is_driver = excluded.is_driver, is_one_way = excluded.is_one_way,
       share_cents = excluded.share_cents, paid_cents = excluded.paid_cents,
       search_text = excluded.search_text, changed_at = excluded.changed_at,
       counted_total_km = excluded.counted_total_km,
       counted_participant_count = excluded.counted_participant_count, removed_version = null
   )
   insert into trip_history (trip_id, user_id, other_user_id, is_driver, trip_instant)
   select $1, viewer."userId", other."userId", viewer."isDriver", $2
   from incoming viewer cross join incoming other where viewer."isAccount"
   on conflict do nothing`,
);

const updateHistory = defineStatement<[tripId: string, tripInstant: Date]>(
  'update_history',
  `update trip_history h set trip_instant = $2, is_driver = p.is_driver
   from trip_participants p
   where h.trip_id = $1 and p.trip_id = $1 and p.user_id = h.user_id and p.removed_version is null
     and (h.trip_instant, h.is_driver) <> ($2, p.is_driver)`,
);

export async function saveParticipants(
  { tx, lockedUsers }: Write,
  version: TripVersion,
): Promise<void> {
  const isCounted = version.status === 'active';
  // A query cannot contain a line break, so it cannot match across the two labels.
  const searchText = normalizeSearchText(`${version.originLabel}\n${version.destLabel}`);
  const rows = version.participants.map((participant) => ({
    ...participant,
    isAccount: lockedUsers.get(participant.userId)?.kind === 'account',
    searchText,
    changedAt: participant.userId === version.creatorId ? null : version.changedAt,
    countedTotalKm: isCounted ? version.totalKm : null,
    countedParticipantCount: isCounted ? version.participants.length : null,
  }));
  await upsertParticipants(tx, version.id, new Date(version.tripAt), JSON.stringify(rows));
}

/** Those whom `after` leaves out keep `before` in their history, and see nothing newer. */
export async function replaceParticipants(
  write: Write,
  before: TripVersion,
  after: TripVersion,
  changedAt: Date,
): Promise<void> {
  const remainingIds = listParticipantIds(after);
  const removedIds = listParticipantIds(before).filter((id) => !remainingIds.includes(id));
  if (removedIds.length > 0) {
    await write.tx
      .update(tripParticipants)
      .set({
        removedVersion: { ...before, status: 'removed', changedAt: changedAt.toISOString() },
        changedAt,
        countedTotalKm: null,
        countedParticipantCount: null,
      })
      .where(
        and(eq(tripParticipants.tripId, after.id), inArray(tripParticipants.userId, removedIds)),
      );
  }
  await saveParticipants(write, after);
  await updateHistory(write.tx, after.id, new Date(after.tripAt));
}
