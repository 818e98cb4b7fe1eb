import { LIMITS } from '@pitsplit/shared';
import { assertBelowLimit, isRepeatedCreate } from '@pitsplit/shared/server';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { users } from '../db/schema';
import { requireFound } from '../errors';
import type { GuestInput } from '../schemas/accounts';
import type { UserSummary } from '../schemas/common';
import { listWithContacts, resetHistories } from './contacts';
import { hashContent } from './hash';
import { assertSettled } from './ledger/balances';
import { toUserSummary } from './users';
import { runWrite, type LockedUser, type Write, type Writer } from './writes';

export function isActiveGuestOf(user: LockedUser, ownerId: string): boolean {
  return user.guestOwnerId === ownerId && user.guestRemovedAt === null;
}

/** A replay finds a removed guest too, because it answers with the current state. */
function requireOwnGuest({ userId, lockedUsers, isReplay }: Write, guestId: string): UserSummary {
  const user = lockedUsers.get(guestId);
  const isVisible =
    user && (isReplay ? user.guestOwnerId === userId : isActiveGuestOf(user, userId));
  const guest = requireFound(isVisible ? user : undefined, 'guest');
  return toUserSummary(guest);
}

/** Another account's guest has no contacts here, so a refused write cannot lock them. */
async function listGuestWithContacts(db: Queryable, ownerId: string, guestId: string) {
  const isOwnGuest = and(eq(users.id, guestId), eq(users.guestOwnerId, ownerId));
  return (await db.$count(users, isOwnGuest)) > 0 ? listWithContacts(db, [guestId]) : [];
}

export function createGuest(db: Database, writer: Writer, input: GuestInput): Promise<UserSummary> {
  return runWrite(db, writer, [input.id], async (write) => {
    const { tx, userId } = write;
    const createHash = hashContent(userId, input);
    const [existing] = await tx.select().from(users).where(eq(users.id, input.id));
    if (write.isReplay || isRepeatedCreate(existing, createHash)) {
      const guest = requireFound(existing?.guestOwnerId === userId ? existing : undefined, 'guest');
      return toUserSummary(guest);
    }

    const guestCount = await tx.$count(
      users,
      and(eq(users.guestOwnerId, userId), isNull(users.guestRemovedAt)),
    );
    assertBelowLimit(guestCount, LIMITS.guests, 'guests');
    await tx.insert(users).values({ ...input, kind: 'guest', guestOwnerId: userId, createHash });
    return input;
  });
}

export function renameGuest(
  db: Database,
  writer: Writer,
  guestId: string,
  displayName: string,
): Promise<UserSummary> {
  const listAffectedIds = (source: Queryable) =>
    listGuestWithContacts(source, writer.userId, guestId);
  return runWrite(db, writer, listAffectedIds, async (write) => {
    const guest = requireOwnGuest(write, guestId);
    if (write.isReplay) return guest;
    await write.tx.update(users).set({ displayName }).where(eq(users.id, guestId));
    await resetHistories(write);
    return { id: guestId, displayName };
  });
}

/** The name stays on past trips. The guest can no longer be added to one. */
export function deleteGuest(db: Database, writer: Writer, guestId: string): Promise<void> {
  const listAffectedIds = (source: Queryable) =>
    listGuestWithContacts(source, writer.userId, guestId);
  return runWrite(db, writer, listAffectedIds, async (write) => {
    if (write.isReplay) return;
    requireOwnGuest(write, guestId);
    await assertSettled(write.tx, guestId);
    await write.tx.update(users).set({ guestRemovedAt: new Date() }).where(eq(users.id, guestId));
    await resetHistories(write);
  });
}
