import { hasDeclined, LIMITS } from '@pitsplit/shared';
import { EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import type { StoredGroup } from '@/lib/sync/records';
import { findCandidateId, listTaggableMembers, listCandidates } from './candidates';
import { findGroup, findGroupDefaults, isFuelByReceipts, type TripFormContext } from './context';
import {
  addParticipant,
  createParticipant,
  removeParticipant,
  replaceParticipant,
} from './participantChanges';
import { addRemoval, clearRemoval, type FormParticipant, type TripFormValues } from './values';

/** A group is suggested once this fraction of its members is on the trip. */
const MIN_SUGGESTED_MEMBER_FRACTION = 0.5;

/** The participants who cannot be on a trip in `groupId`, or for null on one outside a group. */
export function listExcludedUserIds(
  values: TripFormValues,
  groupId: string | null,
  context: TripFormContext,
): string[] {
  return values.participants
    .map(({ userId }) => userId)
    .filter((userId) => findCandidateId(userId, { groupId }, context) === undefined);
}

/** Takes off whoever is not a candidate, and records that for the notice. */
export function removeExcludedParticipants(values: TripFormValues, context: TripFormContext) {
  const candidates = listCandidates(values, context);
  const userIds = values.participants
    .map(({ userId }) => userId)
    .filter((userId) => !candidates.some((candidate) => candidate.userId === userId));
  if (userIds.length === 0) return values;
  const removedUserIds = [...values.removedUserIds, ...userIds];
  return addRemoval(
    { ...userIds.reduce(removeParticipant, values), removedUserIds },
    'participant',
  );
}

/**
 * Moves the form into `groupId`, or out of its group for null. Guests take the id that they have
 * there, and whoever is not allowed there is taken off.
 */
export function selectGroup(
  values: TripFormValues,
  groupId: string | null,
  context: TripFormContext,
): TripFormValues {
  if (groupId === values.groupId) return values;
  const isOnlyUser = values.participants.every(({ userId }) => userId === context.userId);
  const moved = values.participants.reduce(
    (next, { userId }) =>
      replaceParticipant(next, userId, findCandidateId(userId, { groupId }, context) ?? userId),
    clearRemoval(clearRemoval(values, 'group'), 'participant'),
  );
  // Null follows the group's currency, which suits a trip that has no amount there.
  const hasNoAmounts =
    isFuelByReceipts({ groupId }, context) &&
    values.extraCosts.length === 0 &&
    values.receiptText === '';
  const next = {
    ...moved,
    currency: hasNoAmounts ? null : moved.currency,
    groupId,
    conversion: EMPTY_CONVERSION,
    awaitsUsualParticipants: groupId !== null && isOnlyUser && !context.editedTrip,
  };
  const allowed = removeExcludedParticipants(next, context);
  return groupId === null ? addParticipant(allowed, context.userId) : allowed;
}

/** The smallest group that has every participant, if they make up enough of it. */
export function findSuggestedGroup(
  values: TripFormValues,
  context: TripFormContext,
): StoredGroup | undefined {
  const participantCount = values.participants.length;
  if (values.groupId !== null || context.editedTrip || participantCount < 2) return undefined;
  const countMembers = (group: StoredGroup) => listTaggableMembers(group, context.userId).length;
  return context.groups
    .filter((group) => participantCount >= countMembers(group) * MIN_SUGGESTED_MEMBER_FRACTION)
    .filter(({ id, isArchived }) => !isArchived && !listExcludedUserIds(values, id, context).length)
    .sort((a, b) => countMembers(a) - countMembers(b))[0];
}

/**
 * Those on the user's latest trip in the group, or every member if the user has been on none. The
 * user drives, unless they have no vehicle and someone else drove that trip.
 */
function listUsualParticipants(
  group: StoredGroup,
  context: TripFormContext,
): FormParticipant[] | undefined {
  const { userId: viewerId, vehicles } = context;
  const trips = findGroupDefaults({ groupId: group.id }, context)?.recentTrips;
  if (!trips) return undefined;
  const trip = trips
    .map((item) => item.participants.filter(({ userId }) => !hasDeclined(item, userId)))
    .find((participants) => participants.some(({ userId }) => userId === viewerId));

  const participants = listTaggableMembers(group, viewerId)
    .flatMap(({ userId }) => {
      const previous = trip?.find((participant) => participant.userId === userId);
      if (!previous) return trip ? [] : [createParticipant(userId)];
      return [{ ...createParticipant(userId, previous.isDriver), shareCount: previous.shareCount }];
    })
    .slice(0, LIMITS.maxParticipants);
  return vehicles.length === 0 && participants.some(({ isDriver }) => isDriver)
    ? participants
    : participants.map((item) => ({ ...item, isDriver: item.userId === viewerId }));
}

/** Ticks the group's usual participants once they are known, unless the user has ticked others. */
export function fillUsualParticipants(
  values: TripFormValues,
  context: TripFormContext,
): TripFormValues {
  if (!values.awaitsUsualParticipants) return values;
  const group = findGroup(values, context);
  const participants =
    group && values.participants.length === 1
      ? listUsualParticipants(group, context)
      : values.participants;
  return participants ? { ...values, participants, awaitsUsualParticipants: false } : values;
}
