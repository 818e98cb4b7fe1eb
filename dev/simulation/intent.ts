import type { TripDraft } from '@/lib/trips/buildTrip';
import { calculateReferenceDebts, type ReferenceDebt } from './referenceSplit';

export interface Payment {
  fromUser: string;
  toUser: string;
  currency: string;
  amountCents: number;
}

/** What a user asked for, taken from their input and never from the queue or a request. */
export type Intent =
  | { type: 'trip'; draft: TripDraft }
  /** `isConfirmed` is true when the user recorded it again after a refusal. */
  | { type: 'payment'; payment: Payment; isConfirmed: boolean }
  /** Deletes a trip or voids a payment. */
  | { type: 'removal' }
  | { type: 'guest'; label: string }
  /** A vehicle or a route. A null `label` deletes it. */
  | { type: 'garage'; label: string | null };

/** One version of a record. Null once it is deleted or voided. */
export type Version = { label: string; userIds: string[]; debts: ReferenceDebt[] } | null;

export function buildVersion(intent: Intent): Version {
  switch (intent.type) {
    case 'trip': {
      const { draft } = intent;
      const userIds = draft.participants.map(({ userId }) => userId);
      return { label: draft.destLabel, userIds, debts: calculateReferenceDebts(draft) };
    }
    case 'payment': {
      // A payment offsets a debt, so it counts as a debt in the opposite direction.
      const { fromUser, toUser, currency, amountCents } = intent.payment;
      const debts = [{ debtorId: toUser, creditorId: fromUser, currency, amountCents }];
      return { label: String(amountCents), userIds: [fromUser, toUser], debts };
    }
    case 'removal':
      return null;
    case 'guest':
    case 'garage':
      return intent.label === null ? null : { label: intent.label, userIds: [], debts: [] };
  }
}

/** `intent` with `guestId` instead of `duplicateId`. A guest is never the payer of a trip. */
export function replaceGuest(intent: Intent, duplicateId: string, guestId: string): Intent {
  const replaceId = (id: string) => (id === duplicateId ? guestId : id);
  if (intent.type === 'trip') {
    const participants = intent.draft.participants.map((participant) => ({
      ...participant,
      userId: replaceId(participant.userId),
    }));
    return { ...intent, draft: { ...intent.draft, participants } };
  }
  if (intent.type === 'payment') {
    const { fromUser, toUser } = intent.payment;
    const parties = { fromUser: replaceId(fromUser), toUser: replaceId(toUser) };
    return { ...intent, payment: { ...intent.payment, ...parties } };
  }
  return intent;
}
