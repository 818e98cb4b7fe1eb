import type { ErrorCode } from '@pitsplit/shared';
import { describeErrorCode } from '@/lib/api/errorMessages';
import { getResource, type PendingWrite } from './pendingWrite';
import type { ProjectedLedger } from './projection/projectLedger';
import { buildNavigationFix, type AmountFormatter, type Resolution } from './resources/resource';

/** Refusals of a record that is gone or closed. Neither an edit nor a retry can succeed. */
const FINAL_CODES: (ErrorCode | null)[] = [
  'not_found',
  'trip_deleted',
  'expense_deleted',
  'void_unavailable',
  'id_conflict',
];

/** The server answers a new entry with `not_found` only when the user is not in its group. */
function findNonMemberResolution(
  { kind, failureCode, payload }: PendingWrite,
  ledger: ProjectedLedger | undefined,
): Resolution | undefined {
  if (failureCode !== 'not_found' || (kind !== 'trip.create' && kind !== 'expense.create'))
    return undefined;
  const { id, groupId } = payload.entity;
  if (groupId === null) return undefined;

  if (ledger?.groups.some((group) => group.id === groupId)) {
    return { reason: 'You weren’t in the group when this was sent.', fixes: [], canRetry: true };
  }
  const isTrip = kind === 'trip.create';
  return {
    reason: 'You’re no longer in this group.',
    advice: `${isTrip ? 'Log it outside the group, or join' : 'Join'} again to send it.`,
    fixes: isTrip ? [buildNavigationFix(`/trips/${id}/edit`)] : [],
    canRetry: false,
  };
}

/** `ledger` is the projected ledger, once loaded. It does not count the failed `write`. */
export function findResolution(
  write: PendingWrite,
  ledger: ProjectedLedger | undefined,
  formatAmount: AmountFormatter,
): Resolution {
  const nonMemberResolution = findNonMemberResolution(write, ledger);
  if (nonMemberResolution) return nonMemberResolution;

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
