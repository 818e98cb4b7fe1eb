import type { Payment } from '@pitsplit/shared';
import { eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { users } from '../../db/schema';
import { isFriendPair } from '../friends';
import { listGroupUserIds } from '../groups/access';
import type { Write } from '../writes';

export type Parties = Pick<Payment, 'fromUser' | 'toUser'>;

export function listPartyIds({ fromUser, toUser }: Parties): string[] {
  return [fromUser, toUser];
}

const selectParties = defineQuery((db) =>
  db
    .select({ id: users.id, guestOwnerId: users.guestOwnerId })
    .from(users)
    .where(eq(users.id, sql`any(${sql.placeholder('partyIds')})`))
    .prepare('select_parties'),
);

/** The users to lock: the parties, a guest's owner, and the members of the group. */
export async function listSettlementUserIds(
  db: Queryable,
  writerId: string,
  settlement: Parties & { groupId: string | null },
): Promise<string[]> {
  const parties = await selectParties(db).execute({ partyIds: listPartyIds(settlement) });
  const userIds = parties
    .flatMap(({ id, guestOwnerId }) => [id, guestOwnerId])
    .filter((id) => id !== null);
  const { groupId } = settlement;
  return groupId ? [...userIds, ...(await listGroupUserIds(db, groupId, writerId))] : userIds;
}

/** True for the writer and their own guests. */
export function isOwnParty({ userId, lockedUsers }: Write, partyId: string): boolean {
  return partyId === userId || lockedUsers.get(partyId)?.guestOwnerId === userId;
}

export async function isOwnPartyOrFriend(write: Write, partyId: string): Promise<boolean> {
  return isOwnParty(write, partyId) || isFriendPair(write.tx, write.userId, partyId);
}
