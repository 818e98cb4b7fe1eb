import { isDebtRaised, type TripAmounts } from '../debts';
import { findFormerFriendViolation, type ComparedTrip } from '../formerFriends';
import { LIMITS } from '../limits';
import { listParticipantIds } from '../split';
import { isTripAtInRange } from '../tripAt';
import { ApiError } from './apiError';

// The rules of a trip that depend on the clock or on stored data.

interface CheckedTrip extends TripAmounts {
  creatorId: string;
}

/** A user who cannot be tagged may remain on an edited trip, unless their net debt increases. */
function assertRetainedParticipantAllowed(
  userId: string,
  version: CheckedTrip,
  previous?: CheckedTrip,
): void {
  if (!previous || !listParticipantIds(previous).includes(userId)) {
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
  version: CheckedTrip,
  previous?: CheckedTrip,
): void {
  const participantIds = listParticipantIds(version);
  if (!participantIds.includes(version.creatorId)) {
    throw new ApiError('validation_failed', 'participants must include the creator');
  }
  for (const userId of participantIds) {
    const isTaggable = userId === version.creatorId || taggableIds.includes(userId);
    if (!isTaggable) assertRetainedParticipantAllowed(userId, version, previous);
  }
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

export function assertEditable(
  before: { status: string; updatedAt: string },
  input: { updatedAt: string },
): void {
  if (before.status === 'deleted') throw new ApiError('trip_deleted', 'The trip has been deleted');
  if (Date.parse(input.updatedAt) < Date.parse(before.updatedAt)) {
    throw new ApiError('stale_edit', `updatedAt is older than the stored ${before.updatedAt}`);
  }
}
