import { eq } from 'drizzle-orm';
import { trips, type TripVersion } from '../../db/schema';
import type { Write } from '../writes';
import { saveParticipants } from './participants';

type TripRow = typeof trips.$inferSelect;

export function toTripRow(
  version: TripVersion,
  changeSequence: number,
): Omit<TripRow, 'createHash'> {
  const { participants, totalKm, tripAtLocalHour, ...columns } = version;
  return {
    ...columns,
    changeSequence,
    status: version.status === 'active' ? 'active' : 'deleted',
    tripInstant: new Date(version.tripAt),
    updatedAt: new Date(version.updatedAt),
    changedAt: version.changedAt === null ? null : new Date(version.changedAt),
  };
}

/** Replaces the stored trip and its participants' rows. */
export async function saveVersion(write: Write, version: TripVersion): Promise<void> {
  const row = toTripRow(version, await write.getChangeSequence());
  await write.tx.update(trips).set(row).where(eq(trips.id, version.id));
  await saveParticipants(write, version);
}
