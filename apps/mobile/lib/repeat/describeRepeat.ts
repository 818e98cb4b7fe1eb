import { formatDistance, getTotalKm } from '@pitsplit/shared';
import type { SavedRoute, Trip } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { TripFormContext } from '@/lib/tripForm/context';
import { EXTRA_COST_LABELS, joinNames, listParticipantNames } from '@/lib/trips/describeTrip';
import type { RepeatPlan } from './planRepeat';

const MISSING_MESSAGES = {
  vehicle: 'Pick a ride first',
  participant: 'Check the crew first',
  price: 'Enter the price first',
};

/** The amounts that are copied from the route's last trip, where the rest is calculated. */
function describeCopiedAmounts(trip: Trip, formatAmount: MoneyFormatter): string[] {
  const { fuelCostOverrideCents, extraCosts, currency } = trip;
  const amounts = [
    ...(fuelCostOverrideCents === null
      ? []
      : [{ label: 'receipt', amountCents: fuelCostOverrideCents }]),
    ...extraCosts.map(({ kind, amountCents }) => ({
      label: EXTRA_COST_LABELS[kind].toLowerCase(),
      amountCents,
    })),
  ].map(({ label, amountCents }) => `${formatAmount(amountCents, currency)}\u00a0${label}`);
  return amounts.length === 0 ? [] : [`As last time: ${joinNames(amounts)}`];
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
  route: SavedRoute,
  plan: RepeatPlan,
  { userId, distanceUnit }: TripFormContext,
  formatAmount: MoneyFormatter,
): string[] {
  if ('missing' in plan) {
    const totalKm = getTotalKm(route.distanceKm, route.lastTrip?.isReturn ?? false);
    return [formatDistance(totalKm, distanceUnit), MISSING_MESSAGES[plan.missing]];
  }
  const { trip } = plan;
  return [
    `${formatDistance(trip.totalKm, distanceUnit)} · ${formatAmount(trip.totalCost, trip.currency)}`,
    `With ${listParticipantNames(trip, userId, (participant) => participant.userId !== userId)}`,
    ...describeCopiedAmounts(trip, formatAmount),
    ...describeOtherPayers(trip, userId),
  ];
}
