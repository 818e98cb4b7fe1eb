import { isSameName, LIMITS } from '@pitsplit/shared';
import { assertBelowLimit, isRepeatedCreate } from '@pitsplit/shared/server';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { users } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { GuestInput } from '../schemas/accounts';
import type { UserSummary } from '../schemas/common';
import { listGroupUserIds, matchMemberGroups, requireGroup } from './groups/access';
import { addMember } from './groups/membership';
import { markGroupChanged } from './groups/nets';
import { hashContent } from './hash';
import { listWithContacts, resetHistories } from './history-reset';
import { assertSettled } from './ledger/balances';
import { recordNotifications } from './notifications/record';
import { toUserSummary } from './users';
import { runWrite, type LockedUser, type Write, type Writer } from './writes';

export type GuestRow = typeof users.$inferSelect;

export function isActiveGuestOf(user: LockedUser, ownerId: string): boolean {
  return user.guestOwnerId === ownerId && user.guestRemovedAt === null;
}

/** The guest, removed or not, if it belongs to `userId` or to one of their groups. */
export async function findManagedGuest(
  db: Queryable,
  userId: string,
  guestId: string,
): Promise<GuestRow | undefined> {
  const isManaged = or(
    eq(users.guestOwnerId, userId),
    matchMemberGroups(users.guestGroupId, userId),
  );
  const [guest] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, guestId), isManaged));
  return guest;
}

export function requireActiveGuest(guest: GuestRow | undefined): GuestRow {
  return requireFound(guest?.guestRemovedAt === null ? guest : undefined, 'guest');
}

/** Locks the guest's contacts only if the writer manages the guest, so never a stranger's. */
function runGuestWrite<Result>(
  db: Database,
  writer: Writer,
  guestId: string,
  apply: (write: Write, guest: GuestRow) => Promise<Result>,
): Promise<Result> {
  const listAffectedIds = async (source: Queryable) =>
    (await findManagedGuest(source, writer.userId, guestId))
      ? listWithContacts(source, [guestId])
      : [];
  return runWrite(db, writer, listAffectedIds, async (write) =>
    apply(write, requireFound(await findManagedGuest(write.tx, write.userId, guestId), 'guest')),
  );
}

/** The active guests of the group or, without one, of the writer. */
async function listActiveGuests({ tx, userId }: Write, groupId: string | null) {
  const isOwned = groupId ? eq(users.guestGroupId, groupId) : eq(users.guestOwnerId, userId);
  const guests = await tx
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(and(isOwned, isNull(users.guestRemovedAt)));
  return guests.map(toUserSummary);
}

function assertNameUnused(guests: UserSummary[], displayName: string): void {
  const duplicate = guests.find((guest) => isSameName(guest.displayName, displayName));
  if (duplicate) {
    throw new ApiError('duplicate_guest_name', `Guest ${duplicate.id} has the same displayName`);
  }
}

/** A removed or claimed guest is a valid source, because the request may have been queued. */
async function assertOwnSourceGuest({ tx, userId }: Write, sourceGuestId: string): Promise<void> {
  const source = await findManagedGuest(tx, userId, sourceGuestId);
  requireFound(source?.guestOwnerId ?? undefined, 'sourceGuestId');
}

async function insertGuest(write: Write, input: GuestInput, createHash: string): Promise<void> {
  const { tx, userId } = write;
  const { id, displayName, groupId, sourceGuestId } = input;
  const group = groupId === null ? undefined : await requireGroup(write, groupId);
  const activeGuests = await listActiveGuests(write, groupId);
  if (input.requireUniqueName) assertNameUnused(activeGuests, displayName);
  const guest = { id, displayName, kind: 'guest', createHash } as const;

  if (!group) {
    assertBelowLimit(activeGuests.length, LIMITS.guests, 'guests');
    await tx.insert(users).values({ ...guest, guestOwnerId: userId });
    return;
  }
  if (sourceGuestId !== null) await assertOwnSourceGuest(write, sourceGuestId);
  await tx.insert(users).values({ ...guest, guestGroupId: group.id, sourceGuestId });
  await addMember(write, group.id, id);
  await recordNotifications(write, {
    type: 'member_added',
    subjectId: id,
    groupId,
    recipientIds: group.memberIds,
  });
}

export function createGuest(db: Database, writer: Writer, input: GuestInput): Promise<UserSummary> {
  // `requireUniqueName` is a precondition and not content, so a repeat may carry another value.
  const { requireUniqueName, ...content } = input;
  const { id, displayName, groupId } = content;
  const createHash = hashContent(writer.userId, content);
  const listAffectedIds = async (source: Queryable) => [
    id,
    ...(groupId === null ? [] : await listGroupUserIds(source, groupId, writer.userId)),
  ];

  return runWrite(db, writer, listAffectedIds, async (write) => {
    const { tx, userId } = write;
    const [existing] = await tx.select().from(users).where(eq(users.id, id));
    if (write.isReplay || isRepeatedCreate(existing, createHash)) {
      write.markUnchanged();
      return toUserSummary(requireFound(await findManagedGuest(tx, userId, id), 'guest'));
    }
    await insertGuest(write, input, createHash);
    return { id, displayName };
  });
}

/** A rename that was queued before the guest was claimed succeeds, and changes nothing. */
export function renameGuest(
  db: Database,
  writer: Writer,
  guestId: string,
  displayName: string,
): Promise<UserSummary> {
  return runGuestWrite(db, writer, guestId, async (write, guest) => {
    if (write.isReplay || guest.claimantId !== null) return toUserSummary(guest);
    if (requireActiveGuest(guest).displayName === displayName) return toUserSummary(guest);
    await write.tx.update(users).set({ displayName }).where(eq(users.id, guestId));
    if (guest.guestGroupId !== null) await markGroupChanged(write, guest.guestGroupId);
    await resetHistories(write);
    return { id: guestId, displayName };
  });
}

/**
 * Removes one of the writer's own guests. The name stays on past trips, and the guest can no longer
 * be added to one. A group's guest is removed as a member.
 */
export function deleteGuest(db: Database, writer: Writer, guestId: string): Promise<void> {
  return runGuestWrite(db, writer, guestId, async (write, guest) => {
    if (write.isReplay) return;
    requireActiveGuest(guest.guestGroupId === null ? guest : undefined);
    await assertSettled(write.tx, guestId);
    await write.tx.update(users).set({ guestRemovedAt: new Date() }).where(eq(users.id, guestId));
    await resetHistories(write);
  });
}
