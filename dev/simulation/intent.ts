import type { ExpenseDraft } from '@/lib/sync/resources/expenses';
import type { TripDraft } from '@/lib/trips/buildTrip';

export interface Payment {
  fromUser: string;
  toUser: string;
  currency: string;
  amountCents: number;
  groupId?: string;
}

/** What a user asked for, taken from their input and never from the queue or a request. */
export type Intent =
  | { type: 'trip'; draft: TripDraft }
  | { type: 'expense'; draft: ExpenseDraft }
  /** `isConfirmed` is true when the user recorded it again after a refusal. */
  | { type: 'payment'; payment: Payment; isConfirmed: boolean }
  /** Deletes a trip or an expense, or voids a payment. */
  | { type: 'removal' }
  | { type: 'decline'; isDeclined: boolean }
  | { type: 'group'; label: string; memberIds: string[] }
  | { type: 'guest'; label: string; groupId?: string }
  /** A vehicle or a route. A null `label` deletes it. */
  | { type: 'garage'; label: string | null };

export function isRemoval(intent: Intent): boolean {
  return intent.type === 'removal' || (intent.type === 'garage' && intent.label === null);
}

/** `intent` with `guestId` instead of `duplicateId`. */
export function replaceGuest(intent: Intent, duplicateId: string, guestId: string): Intent {
  return JSON.parse(JSON.stringify(intent).replaceAll(duplicateId, guestId)) as Intent;
}
