import { randomInt } from 'node:crypto';
import { CLAIM_CODE_LENGTH, generateCode } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { users } from '../../db/schema';
import { ApiError } from '../../errors';
import { hasBlocked, listBlockerIds } from '../blocks/queries';
import { findManagedGuest, requireActiveGuest, type GuestRow } from '../guests';
import { hashText } from '../hash';
import { listGuestBalances } from '../ledger/guest-balances';
import { assertWriterHasName, runWrite } from '../writes';

type CodedGuest = GuestRow & { inviterId: string };

/** Replaces the guest's earlier code. Only the hash is stored, so the code is returned once. */
export function createClaimCode(db: Database, userId: string, guestId: string): Promise<string> {
  const listGuestIds = async (source: Queryable) =>
    (await findManagedGuest(source, userId, guestId)) ? [guestId] : [];

  return runWrite(db, { userId }, listGuestIds, async (write) => {
    requireActiveGuest(await findManagedGuest(write.tx, userId, guestId));
    assertWriterHasName(write);
    const code = generateCode(CLAIM_CODE_LENGTH, randomInt);
    await write.tx
      .update(users)
      .set({ claimCodeHash: hashText(code), claimCodeCreatorId: userId })
      .where(eq(users.id, guestId));
    // No read shows the code, so no phone needs an event.
    write.markUnchanged();
    return code;
  });
}

/** A claim must not give `claimantId` a balance or a friendship with someone who blocked them. */
async function isClaimBlocked(db: Queryable, guest: CodedGuest, claimantId: string) {
  const balances = await listGuestBalances(db, guest.id, claimantId);
  const otherIds = [guest.inviterId, ...balances.map(({ user }) => user.id)];
  return (await listBlockerIds(db, claimantId, otherIds)).length > 0;
}

/**
 * The guest that `claimantId` can claim with `code`, or has claimed with it. A code expires when its
 * creator leaves the guest's group, to which it would otherwise readmit them.
 */
export async function findGuestByClaimCode(
  db: Queryable,
  code: string,
  claimantId: string,
): Promise<CodedGuest | undefined> {
  const [row] = await db
    .select()
    .from(users)
    .where(eq(users.claimCodeHash, hashText(code)));
  if (!row?.claimCodeCreatorId) return undefined;
  const guest = { ...row, inviterId: row.claimCodeCreatorId };
  if (guest.claimantId === claimantId) return guest;

  const isClaimable =
    guest.guestRemovedAt === null &&
    (await findManagedGuest(db, guest.inviterId, guest.id)) !== undefined &&
    !(await isClaimBlocked(db, guest, claimantId));
  return isClaimable ? guest : undefined;
}

/** The claimant of an account's guest becomes that account's friend. */
export async function assertClaimantAllowed(
  db: Queryable,
  claimantId: string,
  ownerId: string,
): Promise<void> {
  if (claimantId === ownerId) {
    throw new ApiError('own_invite_code', 'The code is that of the caller’s own guest');
  }
  if (await hasBlocked(db, claimantId, ownerId)) {
    throw new ApiError('user_blocked', `The caller has blocked user ${ownerId}`);
  }
}
