import { getBalanceCents } from '@/lib/ledger/balances';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { ProjectedLedger } from '@/lib/sync/projection/projectLedger';
import type { StoredNotification } from './notificationSchema';

function describeOpenAmount(item: StoredNotification, netCents: number, amount: string): string {
  if (item.type === 'settlement_recorded') return `${amount} still open`;
  if (netCents < 0) return `you owe ${amount}`;
  return item.group ? `you get back ${amount}` : `owes you ${amount}`;
}

/**
 * By item id: the viewer's open balance in the item's group, or else with its actor. Only the
 * newest of `items` for each balance gets one, because the figure is today's.
 */
export function describeCurrentBalances(
  items: readonly StoredNotification[],
  { entries, groups }: Pick<ProjectedLedger, 'entries' | 'groups'>,
  formatAmount: MoneyFormatter,
): Map<number, string> {
  const captionsById = new Map<number, string>();
  const seenKeys = new Set<string>();
  for (const item of items) {
    const currency = item.changes?.at(-1)?.currency;
    const key = `${(item.group ?? item.actor).id}/${currency}`;
    if (!currency || seenKeys.has(key)) continue;
    seenKeys.add(key);

    const entry = entries.find(({ user }) => user.id === item.actor.id);
    const netCents = item.group
      ? groups.find(({ id }) => id === item.group?.id)?.netCents
      : getBalanceCents(entry, currency);
    if (!netCents) continue;
    const amount = formatAmount(Math.abs(netCents), currency);
    captionsById.set(item.id, describeOpenAmount(item, netCents, amount));
  }
  return captionsById;
}
