import { zodResolver } from '@hookform/resolvers/zod';
import { formatPlainAmount, parseAmountCents, type CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { LedgerEntry } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import { createParsedField } from '@/lib/forms/createParsedField';
import { getBalanceCents } from './balances';

function formatFullAmount(entry: LedgerEntry, currency: CurrencyCode): string {
  return formatPlainAmount(Math.abs(getBalanceCents(entry, currency)), currency);
}

/** The amount to pay towards one of the balances in `entry`: all of it at first, and never more. */
export function useSettlementForm(entry: LedgerEntry) {
  const preferences = usePreferences();
  const [currency, setCurrency] = useState(entry.balances[0]?.currency ?? preferences.currency);
  const netCents = getBalanceCents(entry, currency);
  const maxCents = Math.abs(netCents);
  const parseAmount = (text: string) => parseAmountCents(text, currency, { maxCents });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ amount: createParsedField(parseAmount) })),
    defaultValues: { amount: formatFullAmount(entry, currency) },
  });
  const typedAmount = parseAmount(useWatch({ control, name: 'amount' }));

  function selectCurrency(nextCurrency: CurrencyCode) {
    setCurrency(nextCurrency);
    reset({ amount: formatFullAmount(entry, nextCurrency) });
  }

  return {
    control,
    handleSubmit,
    currency,
    netCents,
    selectCurrency,
    /** What stays open after the typed amount, or null while that amount is invalid. */
    remainingCents: typedAmount.ok ? maxCents - typedAmount.value : null,
  };
}
