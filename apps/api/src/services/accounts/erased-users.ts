import { DELETED_USER_NAME } from '@pitsplit/shared/server';
import { and, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { users } from '../../db/schema';

/** Turns the accounts and guests that match `isErased` into nameless rows, and ends their codes. */
export async function eraseUsers(tx: Transaction, isErased: SQL | undefined): Promise<void> {
  const erasedIds = tx.select({ id: users.id }).from(users).where(isErased);
  await tx
    .update(users)
    .set({ sourceGuestId: null })
    .where(inArray(users.sourceGuestId, erasedIds));
  await tx
    .update(users)
    .set({ claimCodeHash: null, claimCodeCreatorId: null })
    .where(and(isNotNull(users.claimCodeHash), inArray(users.claimCodeCreatorId, erasedIds)));
  await tx
    .update(users)
    .set({
      kind: 'deleted',
      displayName: DELETED_USER_NAME,
      inviteCode: null,
      recoveryCodeHash: null,
      distanceUnit: sql`default`,
      currency: sql`default`,
      paymentDetails: null,
      notificationsReadId: sql`default`,
      guestOwnerId: null,
      guestGroupId: null,
      sourceGuestId: null,
      guestRemovedAt: null,
      claimCodeHash: null,
      claimCodeCreatorId: null,
      createHash: null,
    })
    .where(isErased);
}
