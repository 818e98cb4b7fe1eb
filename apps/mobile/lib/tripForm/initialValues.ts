import { formatPlainAmount } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { createConversionValues, EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import { applyOptions, applyPath } from './applyStoredFields';
import { findGroup, findSnapshot, isFuelByReceipts, type TripFormContext } from './context';
import { selectGroup } from './groupChanges';
import { createParticipant } from './participantChanges';
import { markPriceTyped } from './priceChanges';
import { reconcileValues } from './reconcileValues';
import { EMPTY_ENDPOINT, tripFormSchema, type TripFormValues } from './values';
import { selectLoggedVehicle } from './vehicleChanges';

export function createEmptyValues({ userId, distanceUnit }: TripFormContext): TripFormValues {
  return {
    step: 'route',
    returnsToReview: false,
    removals: [],
    removedUserIds: [],
    groupId: null,
    awaitsUsualParticipants: false,
    routeId: null,
    origin: EMPTY_ENDPOINT,
    destination: EMPTY_ENDPOINT,
    stops: [],
    road: null,
    isManualDistance: false,
    distanceText: '',
    distanceUnit,
    exactDistanceKm: null,
    isReturn: false,
    vehicleId: null,
    keptSnapshot: null,
    vehicleOwnerId: null,
    currency: null,
    priceText: '',
    enteredPrices: [],
    receiptText: '',
    conversion: EMPTY_CONVERSION,
    participants: [createParticipant(userId, true)],
    guestName: '',
    payerIds: null,
    extraCosts: [],
    tripAt: null,
    note: '',
    shouldSaveRoute: false,
    routeName: '',
    shouldSetUsualTrip: false,
  };
}

/** True once the form holds something that the user would have to enter again. */
export function isFormStarted(values: TripFormValues): boolean {
  const { origin, stops, destination, distanceText, vehicleId, participants } = values;
  if (destination.label || distanceText || stops.length > 0) return true;
  // A group fills in the start, the vehicle and the participants by itself.
  return values.groupId === null && Boolean(origin.label || vehicleId || participants.length > 1);
}

/** The first step of a pre-filled form that could not be restored. */
export function findIncompleteStep(values: TripFormValues, context: TripFormContext) {
  const needsPrice = values.priceText === '' && !isFuelByReceipts(values, context);
  if (needsPrice || !findSnapshot(values, context)) return 'vehicle';
  return values.removals.includes('participant') ? 'participants' : undefined;
}

/** A new form in `groupId`, with its usual participants. */
export function createGroupValues(groupId: string | null, context: TripFormContext) {
  return reconcileValues(selectGroup(createEmptyValues(context), groupId, context), context);
}

export function createEditValues(trip: Trip, context: TripFormContext): TripFormValues {
  const { currency, fuelCostOverrideCents } = trip;
  const values = applyOptions(applyPath(createEmptyValues(context), trip, trip.oneWayKm), trip);
  const logged = selectLoggedVehicle(values, trip, context);
  const isReceiptOnly = trip.price === null && fuelCostOverrideCents !== null;
  const groupCurrency = findGroup(trip, context)?.currency ?? currency;
  return {
    ...(isReceiptOnly ? markPriceTyped({ ...logged, priceText: '' }, context, null) : logged),
    conversion: createConversionValues(
      { totalCents: trip.totalCost, convertedTotalCents: trip.convertedTotalCents },
      { currency, groupCurrency },
    ),
    step: 'review',
    returnsToReview: true,
    routeId: trip.routeId,
    receiptText:
      fuelCostOverrideCents === null ? '' : formatPlainAmount(fuelCostOverrideCents, currency),
    tripAt: trip.tripAt,
    note: trip.note ?? '',
  };
}

/** Compares the fields that affect the trip. */
export function hasChanges(values: TripFormValues, initialValues: TripFormValues): boolean {
  const ignoredFields = { step: 'route', enteredPrices: [], shouldSetUsualTrip: false };
  const serializeValues = (source: TripFormValues) =>
    JSON.stringify(tripFormSchema.parse({ ...source, ...ignoredFields }));
  return serializeValues(values) !== serializeValues(initialValues);
}
