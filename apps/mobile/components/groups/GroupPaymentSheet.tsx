import type { Payment } from '@pitsplit/shared';
import { useState } from 'react';
import { AmountHeadline } from '@/components/friendLedger/AmountHeadline';
import { PaymentDetailsRow } from '@/components/friendLedger/PaymentDetailsRow';
import { SecondPaymentDialog } from '@/components/settlements/SecondPaymentDialog';
import { usePaymentRecording } from '@/components/settlements/usePaymentRecording';
import { useTextSharing } from '@/components/sharing/useTextSharing';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { buildGroupReminderText } from '@/lib/groups/groupSummary';
import { describeDuePayment, getSuggestedCents } from '@/lib/groups/payments';
import { findPaymentRestriction } from '@/lib/groups/restrictions';
import { useGroupPaymentForm } from '@/lib/groups/useGroupPaymentForm';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { recordGroupPayment } from '@/lib/sync/resources/settlements';
import { MemberChips } from './payments/MemberChips';
import { PaymentAmountField } from './payments/PaymentAmountField';

interface GroupPaymentSheetProps {
  group: ProjectedGroup;
  initialPayment: Partial<Payment>;
  /** Fixes the two parties of `initialPayment`, and shows what the group suggests for them. */
  isSuggestion?: boolean;
  onRecorded?: () => void;
  onDismissed: () => void;
}

/** Records a payment between two members. Opens when mounted. */
export function GroupPaymentSheet(props: GroupPaymentSheetProps) {
  const { initialPayment, isSuggestion = false, onRecorded, onDismissed } = props;
  const format = useLedgerFormat();
  const { shareText } = useTextSharing();
  const [isOpen, setIsOpen] = useState(true);
  const [initialCents] = useState(() => getSuggestedCents(props.group, initialPayment));
  const closeSheet = () => setIsOpen(false);
  const recording = usePaymentRecording({
    basis: props.group,
    groupId: props.group.id,
    record: recordGroupPayment,
    onRecorded: () => {
      closeSheet();
      onRecorded?.();
    },
  });

  // The closing sheet must not present the user's own payment as a change of the suggestion.
  const group = recording.submittedBasis ?? props.group;
  const form = useGroupPaymentForm(group, initialPayment);
  const { payer, payee, suggestedCents } = form;
  const formatCents = (cents: number) => format.formatAmount(cents, group.currency);
  const restriction = payer && payee ? findPaymentRestriction(payer, payee, format) : null;
  const isCleared = isSuggestion && suggestedCents === 0;
  const canRecord = !restriction && !isCleared;
  const canRemind = isSuggestion && !isCleared && payer?.user.id !== format.viewerId;

  function submitPayment() {
    const payment = form.validatePayment();
    if (payment && canRecord) recording.requestPayment(payment);
  }

  return (
    <>
      <FormSheet
        visible={isOpen}
        isDirty={form.isDirty && canRecord}
        title={isSuggestion ? 'Settle up' : 'Record a payment'}
        onClose={closeSheet}
        onDismissed={onDismissed}
        footer={
          <>
            {recording.error && <Notice kind="error" message={recording.error} />}
            {canRecord || !isSuggestion ? (
              <Button
                label="Mark paid"
                disabled={!canRecord}
                loading={recording.submittedBasis !== undefined}
                onPress={submitPayment}
              />
            ) : (
              <Button label="Done" onPress={closeSheet} />
            )}
          </>
        }
      >
        {isSuggestion && payer && payee && (
          <AmountHeadline
            label={describeDuePayment(payer.user, payee.user, format)}
            amount={formatCents(suggestedCents)}
            tone={isCleared ? 'muted' : 'highlight'}
          />
        )}
        {isSuggestion && suggestedCents !== initialCents && (
          <Notice
            kind="warning"
            icon="sync"
            message={`This payment just changed. Before, it was ${formatCents(initialCents)}.`}
          />
        )}
        {!isSuggestion && (
          <>
            <MemberChips
              label="Who paid"
              members={group.members}
              value={payer}
              error={form.errors.payer}
              format={format}
              onChange={form.selectPayer}
            />
            <MemberChips
              label="Paid to"
              members={group.members}
              value={payee}
              error={form.errors.payee}
              format={format}
              onChange={form.selectPayee}
            />
          </>
        )}
        {restriction && <Notice icon="lock-outline" message={restriction} />}
        {canRecord && (
          <PaymentAmountField
            form={form}
            currency={group.currency}
            formatAmount={format.formatAmount}
            onSubmit={submitPayment}
          />
        )}
        {payee?.paymentDetails && payee.user.id !== format.viewerId ? (
          <Card>
            <PaymentDetailsRow
              userLabel={format.getUserLabel(payee.user)}
              paymentDetails={payee.paymentDetails}
            />
          </Card>
        ) : null}
        {canRemind && payer && payer.kind !== 'deleted' && (
          <Button
            variant="outline"
            icon="bell-ring-outline"
            label="Share a reminder"
            onPress={() => shareText(buildGroupReminderText(group, payer, format))}
          />
        )}
        {canRecord && (
          <BodyText size={13} tone="muted" align="center">
            PitSplit only records the payment, it moves no money.
          </BodyText>
        )}
      </FormSheet>
      {recording.possibleDuplicate && (
        <SecondPaymentDialog
          visible={isOpen && recording.isConfirming}
          settlement={recording.possibleDuplicate}
          format={format}
          onConfirm={recording.confirmPayment}
          onCancel={recording.cancelPayment}
        />
      )}
    </>
  );
}
