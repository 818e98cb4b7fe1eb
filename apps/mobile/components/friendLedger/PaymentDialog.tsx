import { BodyText } from '@/components/ui/BodyText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import type { UserSummary } from '@/lib/api/generated';
import { getBalanceCents } from '@/lib/ledger/balances';
import type { PaymentRequest } from '@/lib/ledger/paymentRequest';
import { describePayment, describePossibleDuplicate } from '@/lib/ledger/settlements';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { AmountHeadline } from './AmountHeadline';

interface PaymentDialogProps {
  visible: boolean;
  request: PaymentRequest;
  otherUser: UserSummary;
  formatAmount: MoneyFormatter;
  loading: boolean;
  error: string | undefined;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a payment, or asks whether it is a second one when the other user recorded one too. */
export function PaymentDialog({
  request,
  otherUser,
  formatAmount,
  ...dialogProps
}: PaymentDialogProps) {
  const { entry, currency, amountCents, possibleDuplicate } = request;
  const netCents = getBalanceCents(entry, currency);
  const remainingCents = Math.abs(netCents) - amountCents;
  // A guest's payment is recorded by their owner.
  const recorder =
    possibleDuplicate?.users.find(
      ({ id }) => id === possibleDuplicate.createdBy && id !== otherUser.id,
    ) ?? otherUser;
  const labels = possibleDuplicate
    ? {
        title: 'A second payment?',
        confirmLabel: 'Record another',
        cancelLabel: 'No, don’t record it',
      }
    : { title: 'Mark as paid?', confirmLabel: 'Yes, it’s paid' };

  function describeEffect(): string {
    const remainder = remainingCents > 0 ? formatAmount(remainingCents, currency) : null;
    if (possibleDuplicate) return `A second one would leave ${remainder ?? 'nothing'} open.`;
    const effect = remainder ? `${remainder} stays open.` : 'That clears this balance.';
    return `${effect} PitSplit only records the payment, it moves no money.`;
  }

  return (
    <ConfirmDialog {...dialogProps} {...labels}>
      {possibleDuplicate && (
        <Notice
          kind="warning"
          message={describePossibleDuplicate(possibleDuplicate, recorder, formatAmount)}
        />
      )}
      <AmountHeadline
        label={describePayment(netCents > 0, otherUser)}
        amount={formatAmount(amountCents, currency)}
        tone="highlight"
      />
      <BodyText tone="muted" align="center">
        {describeEffect()}
      </BodyText>
    </ConfirmDialog>
  );
}
