import { and, eq, isNotNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/client';
import { groupMembers, tripParticipants } from '../../db/schema';
import { matchMember } from '../groups/access';
import { moveGroupNets } from '../groups/nets';
import type { Write } from '../writes';

async function loadMemberFigures({ tx }: Write, groupId: string, memberId: string) {
  const { userId, paidCents, shareCents, sentCents, receivedCents, driverTripCount } = groupMembers;
  return getOnlyRow(
    await tx
      .select({ userId, paidCents, shareCents, sentCents, receivedCents, driverTripCount })
      .from(groupMembers)
      .where(matchMember(groupId, memberId)),
  );
}

function countDrivenTrips({ tx, userId }: Write, groupId: string): Promise<number> {
  return tx.$count(
    tripParticipants,
    and(
      eq(tripParticipants.groupId, groupId),
      eq(tripParticipants.userId, userId),
      eq(tripParticipants.isDriver, true),
      isNotNull(tripParticipants.countedTotalKm),
    ),
  );
}

/**
 * Adds the guest's figures to the writer's, less `mutualCents` that the two paid each other. Call it
 * after the trips are reassigned: one that both drove counts once.
 */
export async function transferMemberFigures(
  write: Write,
  groupId: string,
  guestId: string,
  mutualCents: number,
): Promise<void> {
  const guest = await loadMemberFigures(write, groupId, guestId);
  const claimant = await loadMemberFigures(write, groupId, write.userId);
  const merged = {
    userId: write.userId,
    paidCents: claimant.paidCents + guest.paidCents,
    shareCents: claimant.shareCents + guest.shareCents,
    sentCents: claimant.sentCents + guest.sentCents - mutualCents,
    receivedCents: claimant.receivedCents + guest.receivedCents - mutualCents,
    driverTripCount: await countDrivenTrips(write, groupId),
  };
  await moveGroupNets(
    write,
    { reason: 'guest_claimed', guestId },
    groupId,
    [{ tripCount: 0, totalKm: 0, members: [guest, claimant] }],
    [{ tripCount: 0, totalKm: 0, members: [merged] }],
  );
}
