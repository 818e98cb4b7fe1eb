import type { CurrencyCode } from './currencies';

/** What happened to a trip or an expense. `user_added` and `user_removed` are the reader's. */
export const ENTRY_ACTIONS = [
  'created',
  'edited',
  'deleted',
  'declined',
  'undeclined',
  'user_added',
  'user_removed',
] as const;

export type EntryAction = (typeof ENTRY_ACTIONS)[number];

export const NOTIFICATION_TYPES = [
  ...ENTRY_ACTIONS.map((action) => `trip_${action}` as const),
  ...ENTRY_ACTIONS.map((action) => `expense_${action}` as const),
  'settlement_recorded',
  'settlement_voided',
  'friend_added',
  'member_joined',
  'member_added',
  'member_left',
  'member_removed',
  'guest_claimed',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** A positive `netCents` is in the user's favour. */
export interface BalanceChange {
  currency: CurrencyCode;
  netCents: number;
}

/** The sum for each currency, without those that cancel out. */
export function sumBalanceChanges(changes: readonly BalanceChange[]): BalanceChange[] {
  const sums = new Map<CurrencyCode, number>();
  for (const { currency, netCents } of changes) {
    sums.set(currency, (sums.get(currency) ?? 0) + netCents);
  }
  return [...sums]
    .filter(([, netCents]) => netCents !== 0)
    .map(([currency, netCents]) => ({ currency, netCents }));
}
