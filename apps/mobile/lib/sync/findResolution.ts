import type { ErrorCode } from '@pitsplit/shared';
import { describeErrorCode } from '@/lib/api/errorMessages';
import { getResource, type PendingWrite } from './pendingWrite';
import type { ProjectedLedger } from './projection/projectLedger';
import type { AmountFormatter, Resolution } from './resources/resource';

/** Refusals of a record that is gone or closed. Neither an edit nor a retry can succeed. */
const FINAL_CODES: (ErrorCode | null)[] = [
  'not_found',
  'trip_deleted',
  'expense_deleted',
  'void_unavailable',
  'id_conflict',
];

/** `ledger` is the projected ledger, once loaded. It does not count the failed `write`. */
export function findResolution(
  write: PendingWrite,
  ledger: ProjectedLedger | undefined,
  formatAmount: AmountFormatter,
): Resolution {
  const code = write.failureCode;
  const {
    reason = describeErrorCode(code),
    advice,
    fixes = [],
    canRetry = true,
  } = getResource(write).findResolution(write, {
    code,
    entries: ledger?.entries,
    groups: ledger?.groups,
    ledgerSequence: ledger?.ledgerSequence,
    formatAmount,
  });
  if (FINAL_CODES.includes(code)) return { reason, fixes: [], canRetry: false };
  return { reason, advice, fixes, canRetry };
}
