import { formatPlainAmount, parseAmountCents, type CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import type { LedgerEntry } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import { getBalanceCents } from './balances';

/**
 * The amount to pay towards one of the balances in `entry`, which may change while the form is
 * open. The amount equals the whole balance until the user types, and may never exceed it.
 */
export function useSettlementForm(entry: Pick<LedgerEntry, 'balances'>) {
  const preferences = usePreferences();
  const [currency, setCurrency] = useState(entry.balances[0]?.currency ?? preferences.currency);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const netCents = getBalanceCents(entry, currency);
  const maxCents = Math.abs(netCents);
  const amountText = typedText ?? formatPlainAmount(maxCents, currency);
  const amount = parseAmountCents(amountText, currency, { maxCents });
  const uncappedAmount = parseAmountCents(amountText, currency);

  function selectCurrency(nextCurrency: CurrencyCode) {
    setCurrency(nextCurrency);
    setTypedText(null);
    setIsErrorVisible(false);
  }

  /** Returns the amount in cents, or shows the field's error and returns null. */
  function validateAmount(): number | null {
    setIsErrorVisible(!amount.ok);
    return amount.ok ? amount.value : null;
  }

  return {
    currency,
    /** The selected currency stays an option after its balance is cleared. */
    currencies: [...new Set([...entry.balances.map((item) => item.currency), currency])].sort(),
    selectCurrency,
    netCents,
    amountText,
    isDirty: typedText !== null && netCents !== 0,
    setAmountText: setTypedText,
    amountError: isErrorVisible && !amount.ok ? amount.message : undefined,
    validateAmount,
    /** By how much the amount exceeds the balance, or 0. */
    excessCents: uncappedAmount.ok ? Math.max(0, uncappedAmount.value - maxCents) : 0,
    /** Makes the amount the whole balance again. */
    resetAmount: () => setTypedText(null),
    /** What stays open after the amount, or null while that amount is invalid. */
    remainingCents: amount.ok ? maxCents - amount.value : null,
  };
}

export type SettlementForm = ReturnType<typeof useSettlementForm>;
