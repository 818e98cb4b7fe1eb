import { validateAmountCents, type CurrencyCode } from '../currencies';
import type { TripAmounts } from '../entryAmounts';
import { findFormerFriendViolation, isDebtRaised, type ComparedTrip } from '../formerFriends';
import { LIMITS } from '../limits';
import { listParticipantIds, needsConversion, type SplitInput } from '../split';
import { isTripAtInRange } from '../tripAt';
import { ApiError } from './apiError';

// The rules of a trip that depend on the clock or on stored data.

export function createNotMemberError(userId: string): ApiError {
  return new ApiError('not_group_member', `User ${userId} is not a member of the group`);
}

/** True when `previous` has the user, and is in the same group as `version` or both are in none. */
function isRetained(userId: string, version: TripAmounts, previous: TripAmounts): boolean {
  const isSameGroup = (previous.groupId ?? null) === (version.groupId ?? null);
  return isSameGroup && listParticipantIds(previous).includes(userId);
}

/** A user who cannot be tagged may remain on an edited trip, unless their net debt increases. */
function assertRetainedParticipantAllowed(
  userId: string,
  version: TripAmounts,
  previous?: TripAmounts,
): void {
  if (!previous || !isRetained(userId, version, previous)) {
    throw new ApiError(
      'participant_not_friend',
      `Participant ${userId} is neither a friend nor a guest of the creator`,
    );
  }
  if (isDebtRaised(userId, version, previous)) {
    throw new ApiError(
      'former_friend_debt_increase',
      `The edit raises the debt of participant ${userId}, who is no longer a friend`,
    );
  }
}

export function assertTripAtInRange(tripAt: string, nowMs: number): void {
  if (isTripAtInRange(tripAt, nowMs)) return;
  const { earliestTripYear, maxTripFutureHours } = LIMITS;
  throw new ApiError(
    'trip_date_out_of_range',
    `tripAt must be from ${earliestTripYear} to ${maxTripFutureHours} hours ahead`,
  );
}

/** `taggableIds` are the creator's friends and guests. `previous` is the version being edited. */
export function assertParticipantsAllowed(
  taggableIds: readonly string[],
  version: TripAmounts,
  previous?: TripAmounts,
): void {
  const participantIds = listParticipantIds(version);
  if (!participantIds.includes(version.creatorId)) {
    throw new ApiError('validation_failed', 'participants must include the creator');
  }
  if (participantIds.length < LIMITS.minParticipants) {
    throw new ApiError(
      'validation_failed',
      'participants must include a user other than the creator',
    );
  }
  for (const userId of participantIds) {
    const isTaggable = userId === version.creatorId || taggableIds.includes(userId);
    if (!isTaggable) assertRetainedParticipantAllowed(userId, version, previous);
  }
}

/**
 * For a trip in a group. `taggableIds` are its active members, without those who have blocked the
 * creator. Anyone else may only remain on a trip that was already in the group.
 */
export function assertGroupParticipantsAllowed(
  taggableIds: readonly string[],
  version: TripAmounts,
  previous?: TripAmounts,
): void {
  for (const userId of listParticipantIds(version)) {
    if (taggableIds.includes(userId)) continue;
    if (previous && isRetained(userId, version, previous)) continue;
    throw createNotMemberError(userId);
  }
}

/** `trip` is the result of `applyGroupRules`. */
export function assertGroupCostComplete(
  trip: SplitInput,
  group: { currency: CurrencyCode; fuelSource: string },
): void {
  const { price, fuelCostOverrideCents = null, convertedTotalCents = null } = trip;
  if (group.fuelSource === 'distance' && price === null && fuelCostOverrideCents === null) {
    throw new ApiError(
      'validation_failed',
      'price must not be null without fuelCostOverrideCents in a group with fuelSource=distance',
    );
  }
  const message = validateAmountCents(
    'convertedTotalCents',
    convertedTotalCents ?? 0,
    group.currency,
  );
  if (message !== null) throw new ApiError('validation_failed', message);
  if (convertedTotalCents === null && needsConversion(trip, group)) {
    throw new ApiError(
      'conversion_required',
      `convertedTotalCents is required for ${trip.currency} in a group in ${group.currency}`,
    );
  }
}

/** Checks a decline by `userId`, or its undo. */
export function assertDeclinable(trip: ComparedTrip, userId: string): void {
  if (userId === trip.creatorId) {
    throw new ApiError('validation_failed', 'The creator cannot decline the trip');
  }
  if (trip.status === 'removed' || !listParticipantIds(trip).includes(userId)) {
    throw new ApiError('not_found', 'The caller is not a participant of the trip');
  }
  if (trip.status === 'deleted') throw new ApiError('trip_deleted', 'The trip has been deleted');
}

/**
 * Checks an edit or a deletion. `formerFriendIds` are the live accounts on `before` that are no
 * longer the creator's friends. Guests and deleted accounts are not among them.
 */
export function assertFormerFriendsProtected(
  formerFriendIds: readonly string[],
  before: ComparedTrip,
  after: ComparedTrip,
): void {
  for (const userId of formerFriendIds) {
    const violation = findFormerFriendViolation(userId, before, after);
    if (violation === null) continue;
    const effect = violation === 'balance' ? 'lowers a balance' : 'raises the distance';
    throw new ApiError(
      'former_friend_debt_increase',
      `The change ${effect} of participant ${userId}, who is no longer a friend`,
    );
  }
}

/**
 * Checks an edit of a trip in a group against `blockerIds`, the participants who have blocked its
 * creator. The refusal is the one for any other non-member, so it does not reveal the block.
 */
export function assertBlockersProtected(
  blockerIds: readonly string[],
  before: ComparedTrip,
  after: ComparedTrip,
): void {
  const userId = blockerIds.find((id) => findFormerFriendViolation(id, before, after) !== null);
  if (userId !== undefined) throw createNotMemberError(userId);
}

export function assertEditable(
  before: { status: string; updatedAt: string },
  input: { updatedAt: string },
): void {
  if (before.status === 'deleted') throw new ApiError('trip_deleted', 'The trip has been deleted');
  if (Date.parse(input.updatedAt) < Date.parse(before.updatedAt)) {
    throw new ApiError('stale_edit', `updatedAt is older than the stored ${before.updatedAt}`);
  }
}
