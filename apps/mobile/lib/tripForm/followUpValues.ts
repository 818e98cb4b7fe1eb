import { hasDeclined, listParticipantIds } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { findGroup, isFuelByReceipts, type TripFormContext } from './context';
import { applyOptions, applyPath, toEndpoint } from './applyStoredFields';
import { createEmptyValues, findIncompleteStep } from './initialValues';
import { removeParticipant } from './participantChanges';
import { reconcileValues } from './reconcileValues';
import { setRoutePoints } from './routeChanges';
import type { TripFormValues } from './values';
import { selectUsedVehicle, toUsedVehicle } from './vehicleChanges';

// New forms that start from an earlier trip of a group, which any member may have logged.

/** Fills in the vehicle, the options and the participants of `trip`, except those who declined it. */
function applyEarlierTrip(values: TripFormValues, trip: Trip, context: TripFormContext) {
  const next = listParticipantIds(trip)
    .filter((userId) => hasDeclined(trip, userId))
    .reduce(removeParticipant, applyOptions(values, trip));
  return reconcileValues(
    { ...selectUsedVehicle(next, toUsedVehicle(trip), context), returnsToReview: true },
    context,
  );
}

/** `trip` once more, now, without its receipt total and its note. */
export function createRepeatValues(trip: Trip, context: TripFormContext): TripFormValues {
  const pathValues = applyPath(createEmptyValues(context), trip, trip.oneWayKm);
  const values = applyEarlierTrip({ ...pathValues, routeId: trip.routeId }, trip, context);
  return { ...values, step: findIncompleteStep(values, context) ?? 'review' };
}

/** The leg after `trip`: from where it ended, with its vehicle and participants on all of it. */
export function createContinuationValues(trip: Trip, context: TripFormContext): TripFormValues {
  const origin = trip.isReturn
    ? toEndpoint(trip.originLabel, trip.originLat, trip.originLng)
    : toEndpoint(trip.destLabel, trip.destLat, trip.destLng);
  const nextLeg: Trip = {
    ...trip,
    // Without a price, nothing carries over that was in the trip's own currency.
    currency: isFuelByReceipts(trip, context)
      ? (findGroup(trip, context)?.currency ?? trip.currency)
      : trip.currency,
    isReturn: false,
    extraCosts: [],
    participants: trip.participants.map((item) => ({ ...item, isOneWay: false, riddenKm: null })),
  };
  return applyEarlierTrip(setRoutePoints(createEmptyValues(context), { origin }), nextLeg, context);
}
