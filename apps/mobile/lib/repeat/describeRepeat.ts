import { formatDistance, getTotalKm } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { findGroup, type TripFormContext } from '@/lib/tripForm/context';
import { describeVehicleOwner } from '@/lib/tripForm/vehicleChoices';
import { describeTripPrice } from '@/lib/trips/costLines';
import { EXTRA_COST_LABELS, joinNames, listParticipantNames } from '@/lib/trips/describeTrip';
import { labelParticipants } from '@/lib/users/userLabels';
import type { RepeatPlan } from './planRepeat';

const MISSING_MESSAGES = {
  vehicle: 'Pick a car first',
  participant: 'Check the crew first',
  price: 'Enter the price first',
  conversion: 'Check the rate first',
};

export function describeExtraCosts(
  { extraCosts, currency }: Trip,
  formatAmount: MoneyFormatter,
): string[] {
  const amounts = extraCosts.map(
    ({ kind, amountCents }) =>
      `${formatAmount(amountCents, currency)}\u00a0${EXTRA_COST_LABELS[kind].toLowerCase()}`,
  );
  return amounts.length === 0 ? [] : [`Includes ${joinNames(amounts)}`];
}

function describeOtherPayers(trip: Trip, viewerId: string): string[] {
  const hasOtherPayer = trip.participants.some(
    ({ userId, paidCents }) => userId !== viewerId && paidCents > 0,
  );
  if (!hasOtherPayer) return [];
  return [`Paid by ${listParticipantNames(trip, viewerId, ({ paidCents }) => paidCents > 0)}`];
}

function describeGroupAndPrice(trip: Trip, context: TripFormContext): string[] {
  const group = findGroup(trip, context);
  const owner = trip.vehicleOwnerId && describeVehicleOwner(trip.vehicleOwnerId, context);
  const showCode = trip.currency !== context.defaultCurrency;
  return [
    ...(group ? [[`In ${group.name}`, owner].filter(Boolean).join(' · ')] : []),
    ...(trip.price === null ? [] : [`At ${describeTripPrice(trip, showCode)}`]),
  ];
}

function describeParticipants(trip: Trip, viewerId: string): string[] {
  const names = listParticipantNames(trip, viewerId, ({ userId }) => userId !== viewerId);
  const isOnTrip = trip.participants.some(({ userId }) => userId === viewerId);
  const isUneven = trip.participants.some(
    ({ riddenKm, shareCount }) => riddenKm !== null || shareCount !== 1,
  );
  return [
    ...(names ? [`${isOnTrip ? 'With' : 'For'} ${names}`] : []),
    ...(isUneven ? ['Split by distance and shares'] : []),
  ];
}

/** The lines of a route's card. They name everything that one tap would charge to someone. */
export function describeRepeat(
  route: StoredRoute,
  plan: RepeatPlan,
  context: TripFormContext,
  formatAmount: MoneyFormatter,
): string[] {
  const { userId, distanceUnit, userLabels } = context;
  if ('missing' in plan) {
    const totalKm = getTotalKm(route.distanceKm, route.usualTrip?.isReturn ?? false);
    return [formatDistance(totalKm, distanceUnit), MISSING_MESSAGES[plan.missing]];
  }
  const trip = labelParticipants(
    plan.trip,
    userId,
    (user) => userLabels.get(user.id) ?? user.displayName,
  );
  const hasCost = trip.totalCost > 0 || trip.price !== null;
  const cost = hasCost ? formatAmount(trip.totalCost, trip.currency) : 'fuel by receipt';
  return [
    `${formatDistance(trip.totalKm, distanceUnit)} · ${cost}`,
    ...describeGroupAndPrice(trip, context),
    ...describeParticipants(trip, userId),
    ...describeExtraCosts(trip, formatAmount),
    ...describeOtherPayers(trip, userId),
  ];
}
