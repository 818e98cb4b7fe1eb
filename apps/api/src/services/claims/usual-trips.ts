import { replaceUsualTripUser } from '@pitsplit/shared';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { savedRoutes } from '../../db/schema';
import type { Write } from '../writes';

/** Replaces the guest with the writer in the locked users' saved routes. */
export async function reassignUsualTrips(write: Write, guestId: string): Promise<void> {
  const { tx, userId, lockedUsers } = write;
  const { id, ownerId, usualTrip, deletedAt } = savedRoutes;
  const hasGuest = sql`${usualTrip} @> ${JSON.stringify({ participants: [{ userId: guestId }] })}::jsonb`;
  const routes = await tx
    .select({ id, usualTrip })
    .from(savedRoutes)
    .where(and(inArray(ownerId, [...lockedUsers.keys()]), isNull(deletedAt), hasGuest));
  for (const route of routes) {
    await tx
      .update(savedRoutes)
      .set({ usualTrip: route.usualTrip && replaceUsualTripUser(route.usualTrip, guestId, userId) })
      .where(eq(id, route.id));
  }
}
