import type { LedgerEntry } from '@/lib/api/generated';
import { joinNames } from '@/lib/trips/describeTrip';
import type { MoneyFormatter } from './useMoneyFormatter';

interface ReminderDebt {
  /** Formatted, or several formatted amounts joined. */
  amount: string;
  /** Null for the viewer, who sends the reminder. */
  creditorName: string | null;
  paymentDetails: string | null | undefined;
}

interface Reminder {
  debtorName: string;
  debts: readonly ReminderDebt[];
  groupName?: string;
}

/** A message that asks for `debts`, and says how to pay each creditor who has given details. */
export function buildReminder({ debtorName, debts, groupName }: Reminder): string {
  const amounts = debts.map(({ creditorName, amount }) => `${creditorName ?? 'me'} ${amount}`);
  const instructions = debts
    .filter(({ paymentDetails }) => paymentDetails)
    .map((debt) => `How to pay ${debt.creditorName ?? 'me'}: ${debt.paymentDetails}`);
  return [
    `Hi ${debtorName}, you owe ${joinNames(amounts)} for ${groupName ?? 'our trips together'}.`,
    ...instructions,
    'Thanks! (Split with PitSplit)',
  ].join('\n');
}

interface ReminderContext {
  /** The viewer's own. */
  paymentDetails: string | null | undefined;
  formatAmount: MoneyFormatter;
}

/**
 * The reminder for everything that the user in `entry` owes the viewer and, for the viewer's guest,
 * anyone else. Null if that is nothing. It passes on no payment details but the viewer's.
 */
export function buildEntryReminder(
  { user, balances, guestBalances }: LedgerEntry,
  { paymentDetails, formatAmount }: ReminderContext,
): string | null {
  const formatOwed = (items: LedgerEntry['balances'], sign: 1 | -1) =>
    items
      .filter(({ netCents }) => sign * netCents > 0)
      .map(({ netCents, currency }) => formatAmount(Math.abs(netCents), currency))
      .join(' + ');
  const debts = [
    { creditorName: null, amount: formatOwed(balances, 1), paymentDetails },
    ...guestBalances.map((other) => ({
      creditorName: other.user.displayName,
      amount: formatOwed(other.balances, -1),
      paymentDetails: null,
    })),
  ].filter(({ amount }) => amount !== '');
  return debts.length > 0 ? buildReminder({ debtorName: user.displayName, debts }) : null;
}
