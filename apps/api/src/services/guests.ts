import { isSameName, LIMITS } from '@pitsplit/shared';
import { assertBelowLimit, isRepeatedCreate } from '@pitsplit/shared/server';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { users } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { GuestInput } from '../schemas/accounts';
import type { UserSummary } from '../schemas/common';
import { listWithContacts, resetHistories } from './history-reset';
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

/** Empty unless `ownerId` owns the guest, so that a request cannot lock a stranger's contacts. */
async function listGuestWithContacts(db: Queryable, ownerId: string, guestId: string) {
  const isOwnGuest = and(eq(users.id, guestId), eq(users.guestOwnerId, ownerId));
  return (await db.$count(users, isOwnGuest)) > 0 ? listWithContacts(db, [guestId]) : [];
}

function assertNameUnused(guests: UserSummary[], displayName: string): void {
  const duplicate = guests.find((guest) => isSameName(guest.displayName, displayName));
  if (duplicate) {
    throw new ApiError('duplicate_guest_name', `Guest ${duplicate.id} has the same displayName`);
  }
}

export function createGuest(db: Database, writer: Writer, input: GuestInput): Promise<UserSummary> {
  // `requireUniqueName` is a precondition and not content, so a repeat may carry another value.
  const { requireUniqueName, ...guest } = input;
  const createHash = hashContent(writer.userId, guest);

  return runWrite(db, writer, [guest.id], async (write) => {
    const { tx, userId } = write;
    const [existing] = await tx.select().from(users).where(eq(users.id, guest.id));
    if (write.isReplay || isRepeatedCreate(existing, createHash)) {
      write.markUnchanged();
      const ownGuest = existing?.guestOwnerId === userId ? existing : undefined;
      return toUserSummary(requireFound(ownGuest, 'guest'));
    }

    const activeGuests = await tx
      .select({ id: users.id, displayName: users.displayName })
      .from(users)
      .where(and(eq(users.guestOwnerId, userId), isNull(users.guestRemovedAt)));
    if (requireUniqueName) assertNameUnused(activeGuests.map(toUserSummary), guest.displayName);
    assertBelowLimit(activeGuests.length, LIMITS.guests, 'guests');
    await tx.insert(users).values({ ...guest, kind: 'guest', guestOwnerId: userId, createHash });
    return guest;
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
    if (write.isReplay || guest.displayName === displayName) return guest;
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
