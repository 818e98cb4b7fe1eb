import type { CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { AmountHeadline } from '@/components/friendLedger/AmountHeadline';
import { SettlementAmountField } from '@/components/friendLedger/SettlementAmountField';
import { SecondPaymentDialog } from '@/components/settlements/SecondPaymentDialog';
import { usePaymentRecording } from '@/components/settlements/usePaymentRecording';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FormSheet } from '@/components/ui/FormSheet';
import type { UserSummary } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useSettlementForm } from '@/lib/ledger/useSettlementForm';
import type { ProjectedLedgerEntry } from '@/lib/sync/projection/projectLedger';
import { recordGuestPayment } from '@/lib/sync/resources/settlements';
import { describeGuestBalance } from './describeGuestBalance';

interface GuestPaymentSheetProps {
  guest: ProjectedLedgerEntry;
  otherUser: UserSummary;
  currency: CurrencyCode;
  format: LedgerFormat;
  onDismissed: () => void;
}

/** Records a payment between the user's own guest and someone else. Opens when mounted. */
export function GuestPaymentSheet(props: GuestPaymentSheetProps) {
  const { otherUser, currency, format, onDismissed } = props;
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  const recording = usePaymentRecording({
    basis: props.guest,
    groupId: null,
    record: (account, basis, { amountCents }) =>
      recordGuestPayment(account, basis, otherUser.id, { currency, amountCents }),
    onRecorded: closeSheet,
  });

  // The closing sheet must not present the user's own payment as a change of the balance.
  const guest = recording.submittedBasis ?? props.guest;
  const balances = guest.guestBalances.find(({ user }) => user.id === otherUser.id)?.balances ?? [];
  const form = useSettlementForm({
    balances: balances.filter((balance) => balance.currency === currency),
  });
  const { netCents } = form;

  function requestPayment(amountCents: number | null) {
    if (amountCents === null) return;
    const [payer, payee] = netCents > 0 ? [otherUser, guest.user] : [guest.user, otherUser];
    recording.requestPayment({ fromUser: payer.id, toUser: payee.id, amountCents });
  }
  const submitAmount = () => requestPayment(form.validateAmount());

  return (
    <>
      <FormSheet
        isDirty={form.isDirty}
        visible={isOpen}
        title="Settle up"
        onClose={closeSheet}
        onDismissed={onDismissed}
        footer={
          netCents === 0 ? (
            <Button label="Done" onPress={closeSheet} />
          ) : (
            <Button
              label="Mark paid"
              loading={recording.submittedBasis !== undefined}
              onPress={submitAmount}
            />
          )
        }
      >
        <AmountHeadline
          label={describeGuestBalance(guest.user, otherUser, netCents, format)}
          amount={format.formatAmount(Math.abs(netCents), currency)}
          tone={netCents === 0 ? 'muted' : 'highlight'}
        />
        {netCents !== 0 && (
          <>
            <SettlementAmountField
              form={form}
              formatAmount={format.formatAmount}
              onSubmit={submitAmount}
              onSubmitWholeBalance={() => requestPayment(Math.abs(netCents))}
            />
            <BodyText size={13} tone="muted" align="center">
              PitSplit only records the payment, it moves no money.
            </BodyText>
          </>
        )}
        {recording.error && <Notice kind="error" message={recording.error} />}
      </FormSheet>
      {recording.possibleDuplicate && (
        <SecondPaymentDialog
          visible={isOpen && recording.isConfirming && netCents !== 0}
          settlement={recording.possibleDuplicate}
          format={format}
          onConfirm={recording.confirmPayment}
          onCancel={recording.cancelPayment}
        />
      )}
    </>
  );
}
