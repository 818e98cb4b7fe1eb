import { GROUP_CURRENCY, type ReferenceDebt } from './referenceSplit';

/** Non-zero amounts that are owed to one user or group, keyed as "<debtor's id> <currency>". */
type OwedAmounts = Readonly<Record<string, number>>;

/** Every balance, from both sides. A change copies it, so that a snapshot is only a reference. */
export type BalanceSheet = ReadonlyMap<string, OwedAmounts>;

export function addDebts(sheet: BalanceSheet, debts: ReferenceDebt[], sign: 1 | -1): BalanceSheet {
  const result = new Map(sheet);
  function addAmount(holderId: string, key: string, cents: number) {
    const { [key]: previousCents = 0, ...otherAmounts } = result.get(holderId) ?? {};
    const netCents = previousCents + cents;
    result.set(holderId, netCents === 0 ? otherAmounts : { ...otherAmounts, [key]: netCents });
  }
  for (const { debtorId, creditorId, currency, amountCents } of debts) {
    if (debtorId === creditorId) continue;
    // A user sees their net in a group only as its member, so it is kept on the group's side alone.
    if (currency !== GROUP_CURRENCY)
      addAmount(creditorId, `${debtorId} ${currency}`, sign * amountCents);
    addAmount(debtorId, `${creditorId} ${currency}`, -sign * amountCents);
  }
  return result;
}

export function getOwedCents(
  sheet: BalanceSheet,
  debt: Omit<ReferenceDebt, 'amountCents'>,
): number {
  return sheet.get(debt.creditorId)?.[`${debt.debtorId} ${debt.currency}`] ?? 0;
}

/** What one phone shows, keyed as "<creditor's id> <debtor's id> <currency>". */
export type ShownBalances = Record<string, number>;

/** The balances of `holderIds`: a user, their guests and their groups. */
export function selectBalances(sheet: BalanceSheet, holderIds: string[]): ShownBalances {
  return Object.fromEntries(
    holderIds.flatMap((holderId) =>
      Object.entries(sheet.get(holderId) ?? {}).map(([key, cents]) => [
        `${holderId} ${key}`,
        cents,
      ]),
    ),
  );
}
