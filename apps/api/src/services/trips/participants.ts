import { hasDeclined, listParticipantIds, normalizeSearchText } from '@pitsplit/shared';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { tripParticipants, type TripVersion } from '../../db/schema';
import { defineInsert, getExcluded, mapColumns } from '../queries/batch';
import type { Write } from '../writes';

const upsertParticipants = defineInsert(
  'upsert_participants',
  getTableColumns(tripParticipants),
  (db, rows) => {
    const { tripId, userId, ...columns } = getTableColumns(tripParticipants);
    return db
      .insert(tripParticipants)
      .values(rows)
      .onConflictDoUpdate({ target: [tripId, userId], set: mapColumns(columns, getExcluded) });
  },
);

function getSearchText({ originLabel, stops, destLabel, note }: TripVersion): string {
  const texts = [originLabel, ...stops.map(({ label }) => label), destLabel];
  return normalizeSearchText([...texts, ...(note === null ? [] : [note])].join('\n'));
}

export async function saveParticipants(write: Write, version: TripVersion): Promise<void> {
  const changeSequence = await write.getChangeSequence();
  const isCounted = (userId: string) =>
    version.status === 'active' && !hasDeclined(version, userId);
  const tripInstant = new Date(version.tripAt);
  const changedAt = version.changedAt === null ? null : new Date(version.changedAt);
  const searchText = getSearchText(version);
  const rows = version.participants.map((participant) => ({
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
  await upsertParticipants(write.tx, rows);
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
