import {
  findFormerFriendViolation,
  getUserAmounts,
  isDebtRaised,
  listGroupTripAmounts,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { listCandidates, type Candidate } from './candidates';
import { getCandidateName, type TripFormContext } from './context';
import type { ProblemCollector } from './problems';

const VIOLATION_TEXTS = { balance: 'leave them worse off', distance: 'add to their distance' };

/** What `trip` adds to the net of `userId` in `groupId`. */
function getGroupNetCents(trip: Trip, groupId: string, userId: string): number {
  if (trip.groupId !== groupId) return 0;
  const { paidCents, shareCents } = getUserAmounts(listGroupTripAmounts(trip), userId);
  return paidCents - shareCents;
}

/** Why the server would refuse the edit from `before` to `after` because of `user`, or null. */
function describeFormerUserViolation(user: Candidate, before: Trip, after: Trip): string | null {
  const { groupId } = before;
  if (groupId !== null) {
    // A deleted account stays a member, with its net.
    const isMoved =
      user.kind !== 'deleted' &&
      getGroupNetCents(before, groupId, user.userId) !==
        getGroupNetCents(after, groupId, user.userId);
    return isMoved
      ? 'has left the group, so an edit can’t change their balance. Undo that change.'
      : null;
  }
  if (user.kind !== 'account') {
    return isDebtRaised(user.userId, after, before)
      ? 'has left your crew, so an edit can’t raise what they owe. Undo that change, or take them off this lap.'
      : null;
  }
  const violation = findFormerFriendViolation(user.userId, before, after);
  return (
    violation &&
    `is no longer your friend, so an edit can’t ${VIOLATION_TEXTS[violation]}. Undo that change, or add them as a friend again.`
  );
}

export function checkFormerUsers(
  trip: Trip,
  context: TripFormContext,
  { addProblem }: ProblemCollector,
) {
  const { previousTrip } = context;
  if (!previousTrip) return;
  for (const user of listCandidates(previousTrip, context).filter(({ isFormer }) => isFormer)) {
    const reason = describeFormerUserViolation(user, previousTrip, trip);
    if (reason)
      addProblem('participants', 'Check the crew', `${getCandidateName(user, context)} ${reason}`);
  }
}
