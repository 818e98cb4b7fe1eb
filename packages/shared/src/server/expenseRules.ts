import { reassignExpense, type ClaimantIds } from '../claims';
import { validateAmountCents, type CurrencyCode } from '../currencies';
import {
  buildExpenseVersion,
  listExpenseParticipantIds,
  type ExpenseRequest,
  type ExpenseVersion,
} from '../expenses';
import { LIMITS } from '../limits';
import { sortByUserId } from '../split';
import { isTripAtInRange } from '../tripAt';
import { ApiError } from './apiError';
import { assertEditable, createNotMemberError } from './tripRules';
import { capUpdatedAt } from './tripVersion';

// The rules of an expense that depend on the clock or on stored data.

interface ExpenseContext {
  creatorId: string;
  group: { currency: CurrencyCode; fuelSource: string };
  /** The group's active members, without deleted accounts and those who blocked the creator. */
  taggableIds: readonly string[];
  /** The claimed guests among the users that the request names. */
  claimantIds: ClaimantIds;
  now: Date;
  /** The version being edited. */
  previous?: ExpenseVersion;
}

/** What a repeated create must equal. The order of the shares and the edit time are not content. */
export function getExpenseContent({ updatedAt, ...content }: ExpenseRequest): object {
  return { ...content, shares: sortByUserId(content.shares) };
}

/** A user who cannot be tagged may remain on an edited expense. */
function assertParticipantsTaggable(
  version: ExpenseVersion,
  { taggableIds, previous }: ExpenseContext,
): void {
  const allowedIds = [...taggableIds, ...(previous ? listExpenseParticipantIds(previous) : [])];
  const userId = listExpenseParticipantIds(version).find((id) => !allowedIds.includes(id));
  if (userId !== undefined) throw createNotMemberError(userId);
}

function assertRequestAllowed(request: ExpenseRequest, { group, now }: ExpenseContext): void {
  const { kind, currency, convertedTotalCents = null, spentAt } = request;
  if (kind === 'fuel' && group.fuelSource === 'distance') {
    throw new ApiError(
      'fuel_counted_by_distance',
      'kind must not be fuel in a group with fuelSource=distance',
    );
  }
  if (currency !== group.currency && convertedTotalCents === null) {
    throw new ApiError(
      'conversion_required',
      `convertedTotalCents is required for ${currency} in a group in ${group.currency}`,
    );
  }
  const message = validateAmountCents(
    'convertedTotalCents',
    convertedTotalCents ?? 0,
    group.currency,
  );
  if (message !== null) throw new ApiError('validation_failed', message);
  if (!isTripAtInRange(spentAt, now.getTime())) {
    throw new ApiError(
      'trip_date_out_of_range',
      `spentAt must be from ${LIMITS.earliestTripYear} to ${LIMITS.maxTripFutureHours} hours ahead`,
    );
  }
}

/**
 * The version that a server stores for `request`, or a refusal. A claimed guest's share is split
 * under the guest's id, as the phone previewed it, and then passes to the claimant.
 */
export function buildAllowedExpense(
  request: ExpenseRequest,
  context: ExpenseContext,
): ExpenseVersion {
  const { creatorId, group, claimantIds, now, previous } = context;
  assertRequestAllowed(request, context);
  const storedRequest = {
    ...request,
    convertedTotalCents: request.currency === group.currency ? null : request.convertedTotalCents,
    updatedAt: capUpdatedAt(request.updatedAt, now),
  };
  const split = buildExpenseVersion(storedRequest, creatorId, previous);
  // Declines are carried over last, so that a claimant's also survives an edit that names the guest.
  const version = reassignExpense({ ...split, declinedUserIds: [] }, claimantIds);
  assertParticipantsTaggable(version, context);
  const participantIds = listExpenseParticipantIds(version);
  const declinedUserIds = previous?.declinedUserIds.filter((id) => participantIds.includes(id));
  return { ...version, declinedUserIds: declinedUserIds ?? [] };
}

function assertNotDeleted({ status }: ExpenseVersion): void {
  if (status === 'deleted') throw new ApiError('expense_deleted', 'The expense has been deleted');
}

export function assertExpenseEditable(before: ExpenseVersion, request: ExpenseRequest): void {
  assertNotDeleted(before);
  if (request.groupId !== before.groupId) {
    throw new ApiError('validation_failed', `groupId must remain ${before.groupId}`);
  }
  assertEditable(before, request);
}

/** Checks a decline by `userId`, or its undo. */
export function assertExpenseDeclinable(expense: ExpenseVersion, userId: string): void {
  if (userId === expense.creatorId) {
    throw new ApiError('validation_failed', 'The creator cannot decline the expense');
  }
  if (!listExpenseParticipantIds(expense).includes(userId)) {
    throw new ApiError('not_found', 'The caller is not a participant of the expense');
  }
  assertNotDeleted(expense);
}

/** The creator and the participants. */
export function listExpenseUserIds(expense: ExpenseVersion): string[] {
  return [...new Set([expense.creatorId, ...listExpenseParticipantIds(expense)])].sort();
}

/** The reply. `users` has all of `listExpenseUserIds`. A past version has no `changeSequence`. */
export function presentExpense<Kind>(
  version: ExpenseVersion,
  users: ReadonlyMap<string, { displayName: string | null; kind: Kind }>,
  changeSequence = 0,
) {
  const namedUsers = listExpenseUserIds(version).map((id) => {
    const user = users.get(id);
    if (!user) throw new Error(`User ${id} was not loaded`);
    return { id, displayName: user.displayName ?? '', kind: user.kind };
  });
  return { ...version, users: namedUsers, changeSequence };
}
