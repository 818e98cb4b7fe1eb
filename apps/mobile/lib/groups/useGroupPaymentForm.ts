import {
  formatMoney,
  formatPlainAmount,
  parseAmountCents,
  rejectInput,
  type CurrencyCode,
  type ParseResult,
  type Payment,
} from '@pitsplit/shared';
import { useState } from 'react';
import type { GroupMember } from '@/lib/api/generated';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { findMember } from './members';
import { getSuggestedCents } from './payments';

/** A payment may not take the net of a former member past 0. */
function parsePaymentCents(
  text: string,
  currency: CurrencyCode,
  parties: readonly (GroupMember | undefined)[],
): ParseResult<number> {
  const amount = parseAmountCents(text, currency);
  const formerMember = parties.find(
    (member) => amount.ok && member?.isFormer && amount.value > Math.abs(member.netCents),
  );
  if (!formerMember) return amount;
  const maxAmount = formatMoney(Math.abs(formerMember.netCents), currency);
  return rejectInput(
    `${formerMember.user.displayName} has left the group, so enter up to ${maxAmount}.`,
  );
}

/**
 * A payment between two members of `group`, which may change while the form is open. Until the
 * user types, the amount is `initialPayment.amountCents`, or else the pair's current suggestion.
 */
export function useGroupPaymentForm(group: ProjectedGroup, initialPayment: Partial<Payment>) {
  const [fromUser, setFromUser] = useState(initialPayment.fromUser);
  const [toUser, setToUser] = useState(initialPayment.toUser);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  const payer = findMember(group, fromUser);
  const payee = findMember(group, toUser);
  const suggestedCents = getSuggestedCents(group, { fromUser, toUser });
  const defaultCents = initialPayment.amountCents ?? suggestedCents;
  const amountText =
    typedText ?? (defaultCents > 0 ? formatPlainAmount(defaultCents, group.currency) : '');
  const amount = parsePaymentCents(amountText, group.currency, [payer, payee]);

  // An amount from the caller, such as a fill-up's, is not a payment of the suggestion.
  const isSuggestionRelevant = suggestedCents > 0 && initialPayment.amountCents === undefined;

  // Choosing the other party's user swaps the two, so that they are never the same.
  function selectPayer(userId: string) {
    if (userId === toUser) setToUser(fromUser);
    setFromUser(userId);
  }

  function selectPayee(userId: string) {
    if (userId === fromUser) setFromUser(toUser);
    setToUser(userId);
  }

  /** Returns the payment, or shows the fields' errors and returns null. */
  function validatePayment(): Payment | null {
    setAreErrorsVisible(true);
    if (!payer || !payee || !amount.ok) return null;
    return { fromUser: payer.user.id, toUser: payee.user.id, amountCents: amount.value };
  }

  return {
    payer,
    payee,
    selectPayer,
    selectPayee,
    amountText,
    setAmountText: setTypedText,
    resetAmount: () => setTypedText(formatPlainAmount(suggestedCents, group.currency)),
    isDirty: typedText !== null,
    suggestedCents,
    /** What stays of the suggestion, negative for an excess. Null without one, or a valid amount. */
    remainingCents: amount.ok && isSuggestionRelevant ? suggestedCents - amount.value : null,
    errors: {
      payer: areErrorsVisible && !payer ? 'Choose who paid.' : undefined,
      payee: areErrorsVisible && !payee ? 'Choose who was paid.' : undefined,
      amount: areErrorsVisible && !amount.ok ? amount.message : undefined,
    },
    validatePayment,
  };
}

export type GroupPaymentForm = ReturnType<typeof useGroupPaymentForm>;
