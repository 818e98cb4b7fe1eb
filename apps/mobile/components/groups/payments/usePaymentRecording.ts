import type { Payment } from '@pitsplit/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { findPossibleDuplicate } from '@/lib/groups/payments';
import { playSuccessHaptic } from '@/lib/haptics';
import { PAYMENT_OUTCOME_MESSAGES } from '@/lib/ledger/settlements';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { StoredSettlement } from '@/lib/sync/records';
import { recordGroupPayment } from '@/lib/sync/resources/settlements';

interface PaymentRequest {
  /** The group when the user submitted `payment`. The server refuses it after a later settlement. */
  group: ProjectedGroup;
  payment: Payment;
  possibleDuplicate: StoredSettlement | undefined;
}

/** Queues a payment in `group`, after a confirmation if another member may have recorded it. */
export function usePaymentRecording(group: ProjectedGroup, onRecorded: () => void) {
  const account = useAccount();
  const recentSettlements = useLedger().ledger?.recentSettlements ?? [];
  const [initialSettlementIds] = useState(() => recentSettlements.map(({ id }) => id));
  const [request, setRequest] = useState<PaymentRequest>();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: (submitted: PaymentRequest) =>
      recordGroupPayment(account, submitted.group, submitted.payment),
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
      groupId: group.id,
      recentSettlements,
      initialSettlementIds,
      nowMs: account.getNowMs(),
    });
    const nextRequest = { group, payment, possibleDuplicate };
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
    submittedGroup: isSubmitted ? request?.group : undefined,
    error: isError ? STORAGE_ERROR_MESSAGE : undefined,
  };
}
