import { formatDay, parseTripAt } from '@/lib/dates';
import type { Trip } from '@/lib/api/generated';
import { getTripNetCents } from '@/lib/trips/balanceEffects';
import { getParticipantName, getTripTitle } from '@/lib/trips/describeTrip';
import type { LedgerFormat } from './useLedgerFormat';

/** Differs for each change to a trip, so a dismissed notice returns after the next edit. */
export function getTripChangeKey({ id, changedAt }: Trip): string {
  return `${id}/${changedAt}`;
}

function describeOutcome(trip: Trip, { viewerId, formatAmount }: LedgerFormat): string {
  const netCents = getTripNetCents(trip, viewerId);
  const amount = formatAmount(Math.abs(netCents), trip.currency);
  if (netCents === 0) return 'You neither owe nor get anything for it.';
  if (trip.status === 'active') {
    return netCents > 0 ? `You now get ${amount} back for it.` : `You now owe ${amount} for it.`;
  }
  return `The ${amount} you ${netCents > 0 ? 'were owed' : 'owed'} no longer counts.`;
}

const CHANGE_DESCRIPTIONS: Record<Trip['status'], string> = {
  active: 'edited a lap',
  deleted: 'deleted a lap',
  removed: 'removed you from a lap',
};

/** The notice for a change that the trip's creator made. */
export function describeTripChange(trip: Trip, format: LedgerFormat) {
  const creatorName = getParticipantName(trip, trip.creatorId, format.viewerId);
  const day = formatDay(parseTripAt(trip.tripAt));
  return {
    title: `${creatorName} ${CHANGE_DESCRIPTIONS[trip.status]}`,
    message: `${getTripTitle(trip)} (${day}). ${describeOutcome(trip, format)}`,
  };
}
