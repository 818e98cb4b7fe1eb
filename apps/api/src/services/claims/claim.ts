import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable } from '../../db/client';
import { users } from '../../db/schema';
import type { ClaimResult } from '../../schemas/claims';
import { createUnknownCodeError, findByCode } from '../accounts/code-attempts';
import { listBlockerIds } from '../blocks/queries';
import { publishToFriends } from '../events/publish';
import { reassignGuestExpenses } from '../expenses/reassign';
import { insertFriendship } from '../friends';
import { matchMemberGroups, requireGroup } from '../groups/access';
import { addMember, endMembership } from '../groups/membership';
import { requireActiveGuest, type GuestRow } from '../guests';
import { listWithContacts, resetHistories } from '../history-reset';
import { recordNotifications } from '../notifications/record';
import { reassignGuestTrips } from '../trips/reassign';
import { toUserSummary } from '../users';
import { assertWriterHasName, runWrite, type Write, type Writer } from '../writes';
import { assertClaimantAllowed, findGuestByClaimCode } from './codes';
import { transferMemberFigures } from './members';
import { transferBalances, transferContacts } from './pairs';
import { reassignSettlements } from './reassign-settlements';
import { reassignUsualTrips } from './usual-trips';

/**
 * The group guests that a claim of `guest` takes over: `guest` itself, or those created from it in
 * the groups that its owner is still in.
 */
export async function listClaimedGroupGuests(db: Queryable, guest: GuestRow): Promise<GuestRow[]> {
  if (guest.guestOwnerId === null) return [guest];
  return db
    .select()
    .from(users)
    .where(
      and(
        eq(users.sourceGuestId, guest.id),
        isNull(users.guestRemovedAt),
        matchMemberGroups(users.guestGroupId, guest.guestOwnerId),
      ),
    );
}

/** The users to lock for a claim of the guest. */
export async function listClaimUserIds(db: Queryable, guestId: string): Promise<string[]> {
  const guest = getOnlyRow(await db.select().from(users).where(eq(users.id, guestId)));
  const groupGuests = await listClaimedGroupGuests(db, guest);
  const contactIds = await listWithContacts(db, [guestId, ...groupGuests.map(({ id }) => id)]);
  return guest.guestOwnerId === null ? contactIds : [...contactIds, guest.guestOwnerId];
}

/** The steps that are the same for an account's guest and a group's. Moves no money. */
async function reassignHistory(write: Write, guestId: string): Promise<void> {
  const { tx, userId } = write;
  await tx
    .update(users)
    .set({ claimantId: userId, guestRemovedAt: new Date() })
    .where(eq(users.id, guestId));
  await reassignGuestTrips(write, guestId, userId);
  await transferContacts(write, guestId);
  await reassignUsualTrips(write, guestId);
  await resetHistories(write);
  await publishToFriends(tx, 'leaderboard.changed', [userId]);
}

/** The writer replaces the guest as a member, so a full group can be joined this way too. */
async function replaceMember(write: Write, groupId: string, guest: GuestRow): Promise<void> {
  await endMembership(write, groupId, guest.id);
  await addMember(write, groupId, write.userId);
  await reassignHistory(write, guest.id);
  await reassignGuestExpenses(write, groupId, guest.id, write.userId);
  const mutualCents = await reassignSettlements(write, guest);
  await transferMemberFigures(write, groupId, guest.id, mutualCents);
  await recordNotifications(write, {
    type: 'guest_claimed',
    subjectId: guest.id,
    groupId,
    recipientIds: (await requireGroup(write, groupId)).memberIds,
  });
}

async function claimOwnedGuest(write: Write, ownerId: string, guest: GuestRow): Promise<void> {
  await assertClaimantAllowed(write.tx, write.userId, ownerId);
  await insertFriendship(write, ownerId);
  // The owner arranged the claim, so those who blocked them are not told.
  const contactIds = await listWithContacts(write.tx, [guest.id]);
  const blockerIds = await listBlockerIds(write.tx, ownerId, contactIds);
  await recordNotifications(write, {
    type: 'guest_claimed',
    subjectId: guest.id,
    recipientIds: [ownerId, ...contactIds.filter((id) => !blockerIds.includes(id))],
  });
  await reassignHistory(write, guest.id);
  await reassignSettlements(write, guest);
  await transferBalances(write, guest.id);
}

async function claimGuest(write: Write, guest: GuestRow): Promise<void> {
  assertWriterHasName(write);
  if (guest.guestOwnerId !== null) await claimOwnedGuest(write, guest.guestOwnerId, guest);
  for (const groupGuest of await listClaimedGroupGuests(write.tx, guest)) {
    const { guestGroupId } = groupGuest;
    if (guestGroupId !== null) await replaceMember(write, guestGroupId, groupGuest);
  }
}

/** A repeat by the claimant succeeds, and changes nothing. For anyone else the code is then unknown. */
export async function claimGuestByCode(
  db: Database,
  writer: Writer,
  code: string,
  clientAddress: string,
): Promise<ClaimResult> {
  const { userId } = writer;
  const findGuest = (source: Queryable) => findGuestByClaimCode(source, code, userId);
  if (!(await findByCode(db, { codeKind: 'invite', clientAddress, userId }, findGuest))) {
    throw createUnknownCodeError();
  }
  async function listAffectedIds(source: Queryable) {
    const guest = await findGuest(source);
    return guest ? listClaimUserIds(source, guest.id) : [];
  }

  return runWrite(db, writer, listAffectedIds, async (write) => {
    const guest = await findGuest(write.tx);
    if (!guest) throw createUnknownCodeError();
    if (write.isReplay || guest.claimantId === userId) write.markUnchanged();
    else await claimGuest(write, guest);
    return { guest: toUserSummary(guest), groupId: guest.guestGroupId };
  });
}

/** Joins the group as one of its guests. For the guest's claimant, this is a plain join. */
export async function claimGroupGuest(
  write: Write,
  groupId: string,
  guestId: string,
): Promise<void> {
  const [guest] = await write.tx
    .select()
    .from(users)
    .where(and(eq(users.id, guestId), eq(users.guestGroupId, groupId)));
  if (guest?.claimantId !== write.userId) await claimGuest(write, requireActiveGuest(guest));
  else if (await addMember(write, groupId, write.userId))
    await resetHistories(write, [write.userId]);
}
