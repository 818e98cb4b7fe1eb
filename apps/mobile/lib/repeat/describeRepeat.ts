import { formatDistance, getTotalKm } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import type { TripFormContext } from '@/lib/tripForm/context';
import { describeTripPrice } from '@/lib/trips/costLines';
import { EXTRA_COST_LABELS, joinNames, listParticipantNames } from '@/lib/trips/describeTrip';
import { labelParticipants } from '@/lib/users/userLabels';
import type { RepeatPlan } from './planRepeat';

const MISSING_MESSAGES = {
  vehicle: 'Pick a ride first',
  participant: 'Check the crew first',
  price: 'Enter the price first',
};

function describeExtraCosts(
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

/** The lines of a route's card. They name everything that one tap would charge to someone. */
export function describeRepeat(
  route: StoredRoute,
  plan: RepeatPlan,
  { userId, distanceUnit, defaultCurrency, userLabels }: TripFormContext,
  formatAmount: MoneyFormatter,
): string[] {
  if ('missing' in plan) {
    const totalKm = getTotalKm(route.distanceKm, route.usualTrip?.isReturn ?? false);
    return [formatDistance(totalKm, distanceUnit), MISSING_MESSAGES[plan.missing]];
  }
  const trip = labelParticipants(
    plan.trip,
    userId,
    (user) => userLabels.get(user.id) ?? user.displayName,
  );
  return [
    `${formatDistance(trip.totalKm, distanceUnit)} · ${formatAmount(trip.totalCost, trip.currency)}`,
    `At ${describeTripPrice(trip, trip.currency !== defaultCurrency)}`,
    `With ${listParticipantNames(trip, userId, (participant) => participant.userId !== userId)}`,
    ...describeExtraCosts(trip, formatAmount),
    ...describeOtherPayers(trip, userId),
  ];
}
