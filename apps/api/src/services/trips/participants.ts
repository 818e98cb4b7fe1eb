import { getTripSearchText, hasDeclined, listParticipantIds } from '@pitsplit/shared';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { tripParticipants, type TripVersion } from '../../db/schema';
import { defineInsert, getExcluded, mapColumns } from '../queries/batch';
import { selectJsonRows } from '../queries/json-rows';
import type { Write } from '../writes';

function getReplacement() {
  const { tripId, userId, ...columns } = getTableColumns(tripParticipants);
  return { target: [tripId, userId], set: mapColumns(columns, getExcluded) };
}

const upsertParticipants = defineInsert(
  'upsert_participants',
  getTableColumns(tripParticipants),
  (db, rows) => db.insert(tripParticipants).values(rows).onConflictDoUpdate(getReplacement()),
);

function toParticipantRows(version: TripVersion, changeSequence: number) {
  const isCounted = (userId: string) =>
    version.status === 'active' && !hasDeclined(version, userId);
  const tripInstant = new Date(version.tripAt);
  const changedAt = version.changedAt === null ? null : new Date(version.changedAt);
  const searchText = getTripSearchText(version);
  return version.participants.map((participant) => ({
    ...participant,
    tripId: version.id,
    groupId: version.groupId,
    removedVersion: null,
    searchText,
    tripInstant,
    changeSequence,
    changedAt: participant.userId === version.creatorId ? null : changedAt,
    countedTotalKm: isCounted(participant.userId) ? version.totalKm : null,
    countedParticipantCount: isCounted(participant.userId) ? version.participants.length : null,
  }));
}

export async function saveParticipants(write: Write, version: TripVersion): Promise<void> {
  await upsertParticipants(write.tx, toParticipantRows(version, await write.getChangeSequence()));
}

/** `saveParticipants` for a batch of trips. */
export async function saveParticipantBatch(write: Write, versions: TripVersion[]): Promise<void> {
  const changeSequence = await write.getChangeSequence();
  const rows = versions.flatMap((version) => toParticipantRows(version, changeSequence));
  await write.tx
    .insert(tripParticipants)
    .select(selectJsonRows(tripParticipants, rows))
    .onConflictDoUpdate(getReplacement());
}

/** The users whom `after` omits keep `before` in their history, and see no newer version. */
export async function markRemovedParticipants(
  write: Write,
  before: TripVersion,
  after: TripVersion,
  changedAt: Date,
): Promise<void> {
  const remainingIds = listParticipantIds(after);
  const removedIds = listParticipantIds(before).filter((id) => !remainingIds.includes(id));
  if (removedIds.length === 0) return;
  await write.tx
    .update(tripParticipants)
    .set({
      removedVersion: { ...before, status: 'removed', changedAt: changedAt.toISOString() },
      changeSequence: await write.getChangeSequence(),
      changedAt,
      countedTotalKm: null,
      countedParticipantCount: null,
    })
    .where(
      and(eq(tripParticipants.tripId, after.id), inArray(tripParticipants.userId, removedIds)),
    );
}
