import {
  getParticipantTotals,
  getTripContribution,
  listTripDebts,
  reassignTrip,
} from '@pitsplit/shared';
import type { KnownUser } from '@/lib/api/generated';
import type { CachedLedger } from '../documents';
import type { StoredTrip } from '../records';
import { toClaimantIds } from '../resources/entries';
import type { LedgerDraft } from './LedgerDraft';

export function listParticipantUsers({ participants }: StoredTrip): KnownUser[] {
  return participants.map(({ userId: id, displayName, kind }) => ({ id, displayName, kind }));
}

/** The trip with each claimed guest replaced by their claimant, as the server stores it. */
export function resolveTripClaims(trip: StoredTrip, claims: CachedLedger['claims']): StoredTrip {
  const reassigned = reassignTrip(trip, toClaimantIds(claims));
  const participants = reassigned.participants.map((participant) => {
    const claimant = claims.find((claim) => claim.claimant.id === participant.userId)?.claimant;
    return claimant
      ? { ...participant, displayName: claimant.displayName, kind: claimant.kind }
      : participant;
  });
  return { ...reassigned, participants };
}

/** Marks the trip's group, or else its participants, as pending. */
export function markTripPending(draft: LedgerDraft, trip: StoredTrip): void {
  if (trip.groupId !== null) {
    draft.getPendingGroup(trip.groupId);
  } else if (trip.status === 'active') {
    const otherUsers = listParticipantUsers(trip).filter(({ id }) => id !== draft.userId);
    for (const user of otherUsers) draft.getPendingEntry(user);
  }
}

function addToGroup(draft: LedgerDraft, trip: StoredTrip, groupId: string, sign: 1 | -1) {
  const groupDraft = draft.getPendingGroup(groupId);
  if (!groupDraft) return;
  const creator = { id: trip.creatorId, displayName: trip.creatorName, kind: 'account' as const };
  const users = [...listParticipantUsers(trip), creator];
  groupDraft.addContribution(getTripContribution(trip), users, sign);
  if (sign === 1) groupDraft.includeTime(trip.tripAt);
}

function addToPairs(draft: LedgerDraft, trip: StoredTrip, sign: 1 | -1) {
  const users = listParticipantUsers(trip);
  for (const user of users) {
    if (user.id !== draft.userId) draft.getPendingEntry(user).tripCount += sign;
  }
  draft.addDebts(listTripDebts(trip), { currency: trip.currency, users }, sign);
}

/** `sign` 1 adds the trip to the balances and totals, and -1 subtracts it. */
export function addTripToLedger(draft: LedgerDraft, trip: StoredTrip, sign: 1 | -1): void {
  if (trip.status !== 'active') return;
  const viewer = trip.participants.find(({ userId }) => userId === draft.userId);
  if (viewer) {
    const { tripCount, totalKm } = getParticipantTotals(trip, viewer);
    draft.totals.tripCount += sign * tripCount;
    draft.totals.totalKm += sign * totalKm;
  }
  if (trip.groupId === null) addToPairs(draft, trip, sign);
  else addToGroup(draft, trip, trip.groupId, sign);
}
