import type { EntryAction } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { ledgerEvents } from '../../db/schema';
import type { Write } from '../writes';

/** What a write did to a trip or an expense, whoever reads of it. */
export type EntryWriteAction = Exclude<EntryAction, 'user_added' | 'user_removed'>;

export type MovementCause =
  | { reason: `trip_${EntryWriteAction}`; tripId: string }
  | { reason: `expense_${EntryWriteAction}`; expenseId: string }
  /** `isReversal` marks a void that is part of blocking the user who recorded the settlement. */
  | {
      reason: 'settlement_recorded' | 'settlement_voided';
      settlementId: string;
      isReversal: boolean;
    }
  | { reason: 'guest_claimed'; guestId: string };

/** A common table expression that inserts an event. `getEventValues` fills its placeholders. */
export function createEventInsert(db: Queryable) {
  return db.$with('event').as(
    db
      .insert(ledgerEvents)
      .values({
        actorId: sql.placeholder('actorId'),
        reason: sql.placeholder('reason'),
        tripId: sql.placeholder('tripId'),
        expenseId: sql.placeholder('expenseId'),
        settlementId: sql.placeholder('settlementId'),
        guestId: sql.placeholder('guestId'),
      })
      .returning({ id: ledgerEvents.id }),
  );
}

export function getEventValues({ userId }: Write, cause: MovementCause) {
  const records = { tripId: null, expenseId: null, settlementId: null, guestId: null };
  return { actorId: userId, ...records, ...cause };
}
