import type { Payment } from '@pitsplit/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { findPossibleDuplicate } from '@/lib/groups/payments';
import { playSuccessHaptic } from '@/lib/haptics';
import { PAYMENT_OUTCOME_MESSAGES } from '@/lib/ledger/settlements';
import { useLedger } from '@/lib/queries/ledger';
import type { Account } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import type { StoredSettlement } from '@/lib/sync/records';

interface PaymentRequest<Basis> {
  basis: Basis;
  payment: Payment;
  possibleDuplicate: StoredSettlement | undefined;
}

interface PaymentRecordingOptions<Basis> {
  /** The balances that the user sees. The server refuses a payment if a settlement follows them. */
  basis: Basis;
  groupId: string | null;
  /** Queues the payment, and resolves with its id. */
  record: (account: Account, basis: Basis, payment: Payment) => Promise<string>;
  onRecorded: () => void;
}

/** Queues a payment, after a confirmation if another user may have recorded it already. */
export function usePaymentRecording<Basis>({
  basis,
  groupId,
  record,
  onRecorded,
}: PaymentRecordingOptions<Basis>) {
  const account = useAccount();
  const recentSettlements = useLedger().ledger?.recentSettlements ?? [];
  const [initialSettlementIds] = useState(() => recentSettlements.map(({ id }) => id));
  const [request, setRequest] = useState<PaymentRequest<Basis>>();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: (submitted: PaymentRequest<Basis>) =>
      record(account, submitted.basis, submitted.payment),
    onSuccess: (settlementId) => {
      playSuccessHaptic();
      onRecorded();
      void showWriteOutcome(account, settlementId, PAYMENT_OUTCOME_MESSAGES);
    },
  });
  const isSubmitted = isPending || isSuccess;

  function requestPayment(payment: Payment) {
    if (isSubmitted) return;
    const possibleDuplicate = findPossibleDuplicate(payment, {
      groupId,
      recentSettlements,
      initialSettlementIds,
      nowMs: account.getNowMs(),
    });
    const nextRequest = { basis, payment, possibleDuplicate };
    setRequest(nextRequest);
    if (possibleDuplicate) setIsConfirming(true);
    else mutate(nextRequest);
  }

  function confirmPayment() {
    setIsConfirming(false);
    if (request && !isSubmitted) mutate(request);
  }

  return {
    requestPayment,
    confirmPayment,
    cancelPayment: () => setIsConfirming(false),
    isConfirming,
    possibleDuplicate: request?.possibleDuplicate,
    /** Set from the submission on, unless it fails. */
    submittedBasis: isSubmitted ? request?.basis : undefined,
    error: isError ? STORAGE_ERROR_MESSAGE : undefined,
  };
}
