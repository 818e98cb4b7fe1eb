import { ApiError } from './apiError';
import type { CurrencyCode } from './currencies';
import type { ParticipantAmounts } from './debts';
import { LIMITS } from './limits';
import { isTripAtInRange } from './tripAt';
import { listParticipantIds } from './tripVersion';

// The rules of a trip that depend on the clock or on stored data.

interface CheckedTrip {
  creatorId: string;
  currency: CurrencyCode;
  participants: readonly ParticipantAmounts[];
}

/** What the trip adds to the user's debts in `currency`. Negative when it leaves them in credit. */
function getDebtCents(version: CheckedTrip, userId: string, currency: CurrencyCode): number {
  const participant = version.participants.find((candidate) => candidate.userId === userId);
  if (!participant || version.currency !== currency) return 0;
  return participant.shareCents - participant.paidCents;
}

export function isDebtRaised(userId: string, version: CheckedTrip, previous: CheckedTrip): boolean {
  return [previous.currency, version.currency].some(
    (currency) =>
      getDebtCents(version, userId, currency) > getDebtCents(previous, userId, currency),
  );
}

/** Someone who is no longer a friend or guest may stay on a trip, but may not come to owe more. */
function assertMayStay(userId: string, version: CheckedTrip, previous?: CheckedTrip): void {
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
    if (!isTaggable) assertMayStay(userId, version, previous);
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
